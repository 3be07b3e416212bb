import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { nativePhotoPicker as picker } from './nativePhotoPicker';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: async () => ({ granted: false }),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

/** The saved file's URI states its width and format. A null `size` cannot be decoded. */
function chooseFromLibrary(size) {
  const createContext = (width) => ({
    resize: (options) => createContext(options.width),
    async renderAsync() {
      if (!size) throw new Error('Could not load the image');
      const saveAsync = async ({ format }) => ({ uri: `file:///${width}.${format}` });
      return { ...size, saveAsync, release() {} };
    },
  });
  const file = new File(Paths.cache, 'original.heic');
  file.write('original');
  ImageManipulator.manipulate.mockReturnValue(createContext(size?.width));
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: file.uri }],
  });
  return file;
}

test.each([
  [{ width: 4000, height: 3000 }, 1600],
  [{ width: 3000, height: 4000 }, 1200],
  [{ width: 640, height: 480 }, 640],
])('saves a photo of %j as a JPEG %d pixels wide', async (size, expectedWidth) => {
  chooseFromLibrary(size);
  expect(await picker.pickPhoto('library')).toEqual({
    outcome: 'picked',
    uri: `file:///${expectedWidth}.jpeg`,
  });
});

test("deletes the picker's copy of the original", async () => {
  const original = chooseFromLibrary({ width: 640, height: 480 });
  await picker.pickPhoto('library');
  expect(original.exists).toBe(false);
});

test('rejects a file that cannot be decoded', async () => {
  chooseFromLibrary(null);
  expect(await picker.pickPhoto('library')).toEqual({ outcome: 'notAnImage' });
});

test('reports a dismissed picker', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await picker.pickPhoto('library')).toEqual({ outcome: 'cancelled' });
});

test('reports a denied camera permission', async () => {
  expect(await picker.pickPhoto('camera')).toEqual({ outcome: 'permissionDenied' });
});

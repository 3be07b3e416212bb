import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';

import { deleteIfExists } from '../nativeFiles';
import type { PhotoPicker } from './photoPicker';
import { shrinkPhoto } from './shrinkPhoto';

const OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: 'images' };

export const nativePhotoPicker: PhotoPicker = {
  async pickPhoto(source) {
    // The system's library picker runs outside the app, and needs no permission.
    if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
      return { outcome: 'permissionDenied' };
    }
    const launchPicker =
      source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
    const asset = (await launchPicker(OPTIONS)).assets?.[0];
    if (!asset) return { outcome: 'cancelled' };

    const result = await shrinkPhoto(asset.uri);
    // The picker's copy in the cache still has its EXIF data, which can include a position.
    deleteIfExists(new File(asset.uri));
    return result;
  },
};

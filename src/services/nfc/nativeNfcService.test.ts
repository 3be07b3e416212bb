import { createNfcNativeModule, type FakeTag } from '../../../test/fakes/nfcNativeModule';

const TAG_URL = 'https://revoir.example/t/AAA-7K2Q';
const OTHER_URL = 'https://cafe.example/menu';
const prompt = 'Hold your phone near the tag';
const writeOptions = { prompt, url: TAG_URL, shouldOverwrite: false };
const lockOptions = { prompt, expectedUrl: TAG_URL };

function loadNfcService(platform) {
  jest.resetModules();
  const { NativeModules, Platform } = require('react-native');
  const fake = createNfcNativeModule(platform, (bytes) => Ndef.decodeMessage(bytes));
  Platform.OS = platform;
  NativeModules.NfcManager = fake.nativeModule;
  const { Ndef } = require('react-native-nfc-manager');

  function presentTag(url?: string, overrides: Partial<FakeTag> = {}) {
    const bytes = url ? Ndef.encodeMessage([Ndef.textRecord('Hello'), Ndef.uriRecord(url)]) : [];
    fake.device.tag = { bytes, format: 'ndef', isWritable: true, capacity: 137, ...overrides };
    return fake.device.tag;
  }

  return { ...fake, presentTag, Ndef, nfc: require('./nativeNfcService').nativeNfcService };
}

async function getResult(operation) {
  await jest.advanceTimersByTimeAsync(5000);
  return operation;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe.each(['ios', 'android'])('on %s', (platform) => {
  test('reads a URL record that follows a text record', async () => {
    const { nfc, presentTag } = loadNfcService(platform);
    presentTag(TAG_URL);
    expect(await nfc.readUrl({ prompt })).toEqual({
      outcome: 'read',
      url: TAG_URL,
      isWritable: true,
    });
  });

  test.each(['ndef', 'formattable', 'none'])(
    'finds no URL on a blank tag of format %s',
    async (format) => {
      const { nfc, presentTag } = loadNfcService(platform);
      presentTag(undefined, { format });
      expect(await nfc.readUrl({ prompt })).toEqual({ outcome: 'noUrl' });
    },
  );

  test('reports a device without NFC', async () => {
    const { nfc, device } = loadNfcService(platform);
    device.isSupported = false;
    expect(await nfc.readUrl({ prompt })).toEqual({ outcome: 'unsupported' });
  });

  test('times out when no tag is presented', async () => {
    const { nfc } = loadNfcService(platform);
    const read = nfc.readUrl({ prompt });
    await jest.advanceTimersByTimeAsync(60_000);
    expect(await read).toEqual({ outcome: 'timeout' });
  });

  test('releases the session after a read', async () => {
    const { nfc, presentTag, isRequestOpen } = loadNfcService(platform);
    presentTag(TAG_URL);
    await getResult(nfc.readUrl({ prompt }));
    expect(isRequestOpen()).toBe(false);
  });

  test('reads again immediately after a cancelled read', async () => {
    const { nfc, presentTag } = loadNfcService(platform);
    const firstRead = nfc.readUrl({ prompt });
    await jest.advanceTimersByTimeAsync(100);
    void nfc.cancelSession();
    presentTag(TAG_URL);
    const secondRead = nfc.readUrl({ prompt });
    expect(await firstRead).toEqual({ outcome: 'cancelled' });
    expect(await getResult(secondRead)).toMatchObject({ outcome: 'read' });
  });

  test('writes one URL record to a blank tag', async () => {
    const { nfc, presentTag, Ndef } = loadNfcService(platform);
    const tag = presentTag();
    expect(await nfc.writeUrl(writeOptions)).toEqual({ outcome: 'written' });
    expect(tag.bytes).toEqual(Ndef.encodeMessage([Ndef.uriRecord(TAG_URL)]));
  });

  test.each([
    ['readOnly', { isWritable: false }],
    ['tooSmall', { capacity: 16 }],
    ['notFormattable', { format: 'none' }],
    ['readBackMismatch', { fault: 'dropsWrites' }],
    ['connectionFailed', { fault: 'leavesField' }],
  ])('a write ends with %s on a tag with %j', async (outcome, overrides) => {
    const { nfc, presentTag } = loadNfcService(platform);
    presentTag(undefined, overrides);
    expect(await nfc.writeUrl(writeOptions)).toEqual({ outcome });
  });

  test('does not overwrite another URL by default', async () => {
    const { nfc, presentTag } = loadNfcService(platform);
    presentTag(OTHER_URL);
    expect(await nfc.writeUrl(writeOptions)).toEqual({ outcome: 'notBlank', url: OTHER_URL });
  });

  test('overwrites another URL with shouldOverwrite', async () => {
    const { nfc, presentTag } = loadNfcService(platform);
    presentTag(OTHER_URL);
    expect(await nfc.writeUrl({ ...writeOptions, shouldOverwrite: true })).toEqual({
      outcome: 'written',
    });
  });

  test('locks a tag that holds the expected URL', async () => {
    const { nfc, presentTag } = loadNfcService(platform);
    const tag = presentTag(TAG_URL);
    expect(await nfc.lockTag(lockOptions)).toEqual({ outcome: 'locked' });
    expect(tag.isWritable).toBe(false);
  });

  test('does not lock a tag that holds another URL', async () => {
    const { nfc, presentTag } = loadNfcService(platform);
    const tag = presentTag(OTHER_URL);
    expect(await nfc.lockTag(lockOptions)).toEqual({ outcome: 'urlMismatch' });
    expect(tag.isWritable).toBe(true);
  });
});

test('dismissing the iOS scan sheet cancels the read', async () => {
  const { nfc, endRequest } = loadNfcService('ios');
  const read = nfc.readUrl({ prompt });
  await jest.advanceTimersByTimeAsync(100);
  endRequest('NFCError:200');
  expect(await read).toEqual({ outcome: 'cancelled' });
});

test('Android reports that NFC is switched off', async () => {
  const { nfc, device } = loadNfcService('android');
  device.isEnabled = false;
  expect(await nfc.readUrl({ prompt })).toEqual({ outcome: 'disabled' });
});

test.each([
  ['written', undefined],
  ['readBackMismatch', 'dropsWrites'],
])('Android formats an unformatted tag and reads it back as %s', async (outcome, fault) => {
  const { nfc, presentTag } = loadNfcService('android');
  presentTag(undefined, { format: 'formattable', fault });
  expect(await getResult(nfc.writeUrl(writeOptions))).toEqual({ outcome });
});

test('Android reports a tag that cannot be locked', async () => {
  const { nfc, presentTag } = loadNfcService('android');
  presentTag(TAG_URL, { fault: 'cannotLock' });
  expect(await nfc.lockTag(lockOptions)).toEqual({ outcome: 'lockFailed' });
});

/**
 * The native half of react-native-nfc-manager, with the results and error strings of its Swift and
 * Java sources. Tests run the library's own JavaScript on top of it.
 */

type Callback = (error?: string | null, result?: unknown) => void;

export interface FakeTag {
  /** An encoded NDEF message; empty for a blank tag. */
  bytes: number[];
  format: 'ndef' | 'formattable' | 'none';
  isWritable: boolean;
  capacity: number;
  fault?: 'dropsWrites' | 'leavesField' | 'cannotLock';
}

export function createNfcNativeModule(
  platform: 'ios' | 'android',
  decodeMessage: (bytes: number[]) => unknown,
) {
  const isIos = platform === 'ios';
  const device = { isSupported: true, isEnabled: true, tag: null as FakeTag | null };
  let isRequestOpen = false;
  let isRegistered = false;
  let pendingRequest: Callback | null = null;

  function endRequest(error: string) {
    pendingRequest?.(error);
    pendingRequest = null;
    isRequestOpen = false;
  }

  function writeBytes(bytes: number[], _options: unknown, callback: Callback) {
    const tag = device.tag!;
    if (tag.fault === 'leavesField') {
      return callback(isIos ? 'NFCError:100' : 'android.nfc.TagLostException');
    }
    if (tag.fault !== 'dropsWrites') tag.bytes = bytes;
    tag.format = 'ndef';
    callback();
  }

  const nativeModule = {
    addListener() {},
    removeListeners() {},
    start: (callback: Callback) => callback(),
    isSupported: (_technology: string, callback: Callback) => callback(null, device.isSupported),
    isEnabled: (callback: Callback) => callback(null, device.isEnabled),
    hasTagEventRegistration: (callback: Callback) => callback(null, isRegistered),
    registerTagEvent(_options: unknown, callback: Callback) {
      isRegistered = true;
      callback();
    },
    unregisterTagEvent(callback: Callback) {
      isRegistered = false;
      callback();
    },
    requestTechnology(_technologies: string[], _options: unknown, callback: Callback) {
      if (isRequestOpen) return callback('Duplicated registration');
      isRequestOpen = true;
      if (!device.tag) return void (pendingRequest = callback);
      const androidTechnologies = { ndef: 'Ndef', formattable: 'NdefFormatable', none: null };
      callback(null, isIos ? 'Ndef' : androidTechnologies[device.tag.format]);
    },
    cancelTechnologyRequest(callback: Callback) {
      endRequest(isIos ? 'NFCError:200' : 'cancelled');
      callback();
    },
    queryNdefStatus(callback: Callback) {
      const { format, isWritable, capacity } = device.tag!;
      if (!isIos) return callback(null, { isWritable, maxSize: capacity });
      callback(null, { status: format !== 'ndef' ? 1 : isWritable ? 2 : 3, capacity });
    },
    getNdefMessage(callback: Callback) {
      const { bytes } = device.tag!;
      if (bytes.length > 0) return callback(null, { ndefMessage: decodeMessage(bytes) });
      return isIos ? callback('NFCError:403') : callback(null, {});
    },
    writeNdefMessage: writeBytes,
    formatNdef: writeBytes,
    makeReadOnly(callback: Callback) {
      device.tag!.isWritable = device.tag!.fault === 'cannotLock';
      callback(null, isIos ? undefined : !device.tag!.isWritable);
    },
  };

  return { nativeModule, device, endRequest, isRequestOpen: () => isRequestOpen };
}

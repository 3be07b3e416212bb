import NfcManager, { NfcAdapter, NfcError, NfcTech } from 'react-native-nfc-manager';

import type { NfcAvailability, NfcSessionFailure } from './nfcService';

/** iOS ends a session after 60 seconds; Android would wait indefinitely. */
export const NFC_TIMEOUT_MS = 60_000;

// Android's reader mode keeps the system from opening the tag's URL in a browser.
const READER_MODE_FLAGS =
  NfcAdapter.FLAG_READER_NFC_A |
  NfcAdapter.FLAG_READER_NFC_B |
  NfcAdapter.FLAG_READER_NFC_F |
  NfcAdapter.FLAG_READER_NFC_V;

/** Null on Android when the tag supports neither technology. */
export type TagTechnology = NfcTech | null;

let startPromise: Promise<void> | undefined;
let previousSessionEnd: Promise<unknown> = Promise.resolve();
let currentSession: AbortController | undefined;

async function getNfcAvailability(): Promise<NfcAvailability> {
  if (!(await NfcManager.isSupported())) return 'unsupported';
  return (await NfcManager.isEnabled()) ? 'available' : 'disabled';
}

export function cancelNfcSession(): void {
  currentSession?.abort();
}

function toFailure(error: unknown): NfcSessionFailure {
  if (error instanceof NfcError.UserCancel) return { outcome: 'cancelled' };
  if (error instanceof NfcError.Timeout) return { outcome: 'timeout' };
  if (error instanceof NfcError.RadioDisabled) return { outcome: 'disabled' };
  if (error instanceof NfcError.UnsupportedFeature) return { outcome: 'unsupported' };
  return { outcome: 'connectionFailed' };
}

/** Only this wait can be interrupted: stopping in the middle of a write would corrupt the tag. */
function waitForTag(prompt: string, signal: AbortSignal): Promise<TagTechnology> {
  if (signal.aborted) return Promise.reject(new NfcError.UserCancel());
  let timer: ReturnType<typeof setTimeout>;
  return new Promise<TagTechnology>((resolve, reject) => {
    timer = setTimeout(() => reject(new NfcError.Timeout()), NFC_TIMEOUT_MS);
    signal.addEventListener('abort', () => reject(new NfcError.UserCancel()));
    NfcManager.requestTechnology([NfcTech.Ndef, NfcTech.NdefFormatable], {
      alertMessage: prompt,
      isReaderModeEnabled: true,
      readerModeFlags: READER_MODE_FLAGS,
    }).then(resolve, reject);
  }).finally(() => clearTimeout(timer));
}

/**
 * Waits for a tag and runs `handleTag` on it. The library rejects overlapping requests, so this
 * cancels the previous session and starts once that one is released.
 */
export function runNfcSession<Result>(
  prompt: string,
  handleTag: (technology: TagTechnology) => Promise<Result>,
): Promise<Result | NfcSessionFailure> {
  cancelNfcSession();
  currentSession = new AbortController();
  const { signal } = currentSession;

  const result = previousSessionEnd
    .then(async (): Promise<Result | NfcSessionFailure> => {
      const availability = await getNfcAvailability();
      if (availability !== 'available') return { outcome: availability };
      await (startPromise ??= NfcManager.start());
      return handleTag(await waitForTag(prompt, signal));
    })
    .catch(toFailure);
  // The release takes a second on Android, which the caller need not wait for.
  previousSessionEnd = result.then(() => NfcManager.cancelTechnologyRequest());
  return result;
}

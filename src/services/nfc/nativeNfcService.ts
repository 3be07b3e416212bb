import NfcManager, { Ndef, NdefStatus, NfcError, NfcTech } from 'react-native-nfc-manager';

import { cancelNfcSession, runNfcSession, type TagTechnology } from './nativeNfcSession';
import type { NfcLockResult, NfcReadResult, NfcService, NfcWriteResult } from './nfcService';

/** Reads from the tag itself: on Android, `getTag` returns the content cached at discovery. */
async function readFirstUrl(): Promise<string | null> {
  try {
    const tag = await NfcManager.ndefHandler.getNdefMessage();
    const record = tag?.ndefMessage?.find((candidate) =>
      Ndef.isType(candidate, Ndef.TNF_WELL_KNOWN, Ndef.RTD_URI),
    );
    return record ? Ndef.uri.decodePayload(Uint8Array.from(record.payload)) : null;
  } catch (error) {
    // iOS reports a blank tag as an error.
    if (error instanceof NfcError.ZeroLengthMessage) return null;
    throw error;
  }
}

/** Null when the tag is not NDEF-formatted. */
async function inspectTag(technology: TagTechnology) {
  if (technology !== NfcTech.Ndef) return null;
  const { status, capacity } = await NfcManager.ndefHandler.getNdefStatus();
  if (status === NdefStatus.NotSupported) return null;
  return { url: await readFirstUrl(), isWritable: status === NdefStatus.ReadWrite, capacity };
}

async function readTag(technology: TagTechnology): Promise<NfcReadResult> {
  const tag = await inspectTag(technology);
  if (!tag?.url) return { outcome: 'noUrl' };
  return { outcome: 'read', url: tag.url, isWritable: tag.isWritable };
}

const compareReadBack = (actualUrl: string | null | undefined, url: string): NfcWriteResult => ({
  outcome: actualUrl === url ? 'written' : 'readBackMismatch',
});

async function writeTag(
  technology: TagTechnology,
  url: string,
  shouldOverwrite: boolean,
): Promise<NfcWriteResult | { outcome: 'formatted' }> {
  const message = Ndef.encodeMessage([Ndef.uriRecord(url)]);
  if (technology === NfcTech.NdefFormatable) {
    await NfcManager.ndefFormatableHandlerAndroid.formatNdef(message);
    return { outcome: 'formatted' };
  }

  const tag = await inspectTag(technology);
  if (!tag) return { outcome: 'notFormattable' };
  // A retry after a write whose read-back was interrupted.
  if (tag.url === url) return { outcome: 'written' };
  if (!tag.isWritable) return { outcome: 'readOnly' };
  if (tag.url && !shouldOverwrite) return { outcome: 'notBlank', url: tag.url };
  if (message.length > tag.capacity) return { outcome: 'tooSmall' };

  await NfcManager.ndefHandler.writeNdefMessage(message, { reconnectAfterWrite: true });
  return compareReadBack(await readFirstUrl(), url);
}

async function lockTag(technology: TagTechnology, expectedUrl: string): Promise<NfcLockResult> {
  const tag = await inspectTag(technology);
  if (tag?.url !== expectedUrl) return { outcome: 'urlMismatch' };
  if (!tag.isWritable) return { outcome: 'locked' };
  // The library types this as void, but Android resolves with false for a tag that cannot lock.
  const isLocked: unknown = await NfcManager.ndefHandler.makeReadOnly();
  return { outcome: isLocked === false ? 'lockFailed' : 'locked' };
}

export const nativeNfcService: NfcService = {
  async openSettings() {
    await NfcManager.goToNfcSetting();
  },
  readUrl: ({ prompt }) => runNfcSession(prompt, readTag),
  async writeUrl({ prompt, url, shouldOverwrite }) {
    const result = await runNfcSession(prompt, (technology) =>
      writeTag(technology, url, shouldOverwrite),
    );
    if (result.outcome !== 'formatted') return result;
    // Android exposes a newly formatted tag as NDEF only after discovering it again.
    return runNfcSession(prompt, async (technology) =>
      compareReadBack((await inspectTag(technology))?.url, url),
    );
  },
  lockTag: ({ prompt, expectedUrl }) =>
    runNfcSession(prompt, (technology) => lockTag(technology, expectedUrl)),
  cancelSession: async () => cancelNfcSession(),
};

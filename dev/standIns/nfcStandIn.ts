import type { NfcService, NfcSessionFailure } from '@/services/nfc/nfcService';

import { recordSystemEvent, useDeviceStore } from '../device/deviceStore';
import type { SimulatedTag } from '../device/types';

let endSession: ((input: SimulatedTag | NfcSessionFailure) => void) | null = null;

export function presentTag(input: SimulatedTag | NfcSessionFailure): void {
  if (!endSession) throw new Error('presentTag requires an open NFC session');
  endSession(input);
}

function runSession<Result>(
  handleTag: (tag: SimulatedTag) => Result,
): Promise<Result | NfcSessionFailure> {
  const { nfc } = useDeviceStore.getState();
  if (nfc !== 'available') return Promise.resolve({ outcome: nfc });

  endSession?.({ outcome: 'cancelled' });
  useDeviceStore.setState({ isNfcSessionOpen: true });
  return new Promise((resolve) => {
    endSession = (input) => {
      endSession = null;
      useDeviceStore.setState({ isNfcSessionOpen: false });
      if ('outcome' in input) return resolve(input);
      useDeviceStore.setState({ lastTag: input });
      resolve(handleTag(input));
    };
  });
}

export const nfcStandIn: NfcService = {
  openSettings: async () => recordSystemEvent({ type: 'openNfcSettings' }),
  readUrl: () =>
    runSession(({ url, isReadOnly }) =>
      url === null ? { outcome: 'noUrl' } : { outcome: 'read', url, isWritable: !isReadOnly },
    ),
  writeUrl: ({ url, shouldOverwrite }) =>
    runSession((tag) => {
      if (tag.url === url) return { outcome: 'written' };
      if (tag.isReadOnly) return { outcome: 'readOnly' };
      if (tag.url !== null && !shouldOverwrite) return { outcome: 'notBlank', url: tag.url };
      if (tag.defect) return { outcome: tag.defect };
      useDeviceStore.setState({ lastTag: { url } });
      return { outcome: 'written' };
    }),
  lockTag: ({ expectedUrl }) =>
    runSession((tag) => {
      if (tag.url !== expectedUrl) return { outcome: 'urlMismatch' };
      if (tag.defect) return { outcome: 'lockFailed' };
      useDeviceStore.setState({ lastTag: { ...tag, isReadOnly: true } });
      return { outcome: 'locked' };
    }),
  cancelSession: async () => endSession?.({ outcome: 'cancelled' }),
};

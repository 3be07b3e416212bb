import type { TFunction } from 'i18next';

import type { NfcLockResult, NfcReadResult, NfcWriteResult } from '@/services/nfc/nfcService';

import type { NfcStatusProps } from './NfcStatus';

type NfcOutcome = (NfcReadResult | NfcWriteResult | NfcLockResult)['outcome'];

/** `noCode` is a tag that was read, but whose URL has no tag code. */
export type NfcFailure = Exclude<NfcOutcome, 'read' | 'written' | 'locked'> | 'noCode';

/** These describe the phone or the user's own choice, so they are not shown as errors. */
const NEUTRAL_FAILURES: NfcFailure[] = ['cancelled', 'disabled', 'unsupported'];

export function describeNfcFailure(t: TFunction, failure: NfcFailure): NfcStatusProps {
  return {
    state: NEUTRAL_FAILURES.includes(failure) ? 'idle' : 'failed',
    title: t(`tags.nfc.${failure}.title`),
    message: t(`tags.nfc.${failure}.message`),
  };
}

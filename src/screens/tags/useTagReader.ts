import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/services/AdaptersContext';
import type { NfcReadResult } from '@/services/nfc/nfcService';
import { useServiceInfo } from '@/store';
import { subscribeToForeground } from '@/utils/foreground';
import { playOutcomeHaptic } from '@/utils/haptics';
import { identifyTag, type IdentifiedTag } from '@/utils/tagChoice';

import type { NfcFailure } from './nfcFailure';

type ReaderState =
  | { step: 'reading' }
  | { step: 'submitting'; tagCode: string }
  | { step: 'failed'; failure: NfcFailure }
  | { step: 'rejected'; error: unknown };

/** Keeps an NFC session open while the step is `reading`, and submits the tag that it reads. */
export function useTagReader(submitTag: (tag: IdentifiedTag) => Promise<void>) {
  const { t } = useTranslation();
  const { nfc } = useAdapters();
  const publicUrl = useServiceInfo()?.publicUrl;
  const isFocused = useIsFocused();
  const [state, setState] = useState<ReaderState>({ step: 'reading' });
  const prompt = t('tags.link.prompt');
  const isReading = isFocused && state.step === 'reading';
  const isNfcDisabled = state.step === 'failed' && state.failure === 'disabled';

  const handleResult = useEffectEvent(async (result: NfcReadResult) => {
    const tag = result.outcome === 'read' ? identifyTag(result, publicUrl) : null;
    if (!tag) {
      // A tag was touched, and the prompt text announces a vibration.
      if (result.outcome === 'read' || result.outcome === 'noUrl') playOutcomeHaptic('error');
      setState({ step: 'failed', failure: result.outcome === 'read' ? 'noCode' : result.outcome });
      return;
    }
    playOutcomeHaptic('success');
    setState({ step: 'submitting', tagCode: tag.tagCode });
    try {
      await submitTag(tag);
      // The screen is still open only when the user declined a confirmation.
      setState({ step: 'failed', failure: 'cancelled' });
    } catch (error) {
      playOutcomeHaptic('error');
      setState({ step: 'rejected', error });
    }
  });

  useEffect(() => {
    if (!isReading) return;
    let isCurrent = true;
    void nfc.readUrl({ prompt }).then((result) => (isCurrent ? handleResult(result) : undefined));
    return () => {
      isCurrent = false;
      void nfc.cancelSession();
    };
  }, [isReading, nfc, prompt]);

  useEffect(() => {
    if (!isNfcDisabled) return;
    // The user may be returning from the system's NFC switch.
    return subscribeToForeground(() => setState({ step: 'reading' }));
  }, [isNfcDisabled]);

  return { state, readTag: () => setState({ step: 'reading' }) };
}

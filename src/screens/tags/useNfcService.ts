import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useAdapters } from '@/services/AdaptersContext';
import type { NfcService } from '@/services/nfc/nfcService';

/** The NFC service, with any open session cancelled when the user leaves the screen. */
export function useNfcService(): NfcService {
  const { nfc } = useAdapters();
  useFocusEffect(useCallback(() => () => void nfc.cancelSession(), [nfc]));
  return nfc;
}

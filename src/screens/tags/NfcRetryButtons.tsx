import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { useRunAction } from '@/hooks/useRunAction';
import { useAdapters } from '@/services/AdaptersContext';

import type { NfcFailure } from './nfcFailure';

interface NfcRetryButtonsProps {
  failure: NfcFailure | null;
  label: string;
  onRetry: () => void;
}

export function NfcRetryButtons({ failure, label, onRetry }: NfcRetryButtonsProps) {
  const { t } = useTranslation();
  const { nfc } = useAdapters();
  const runAction = useRunAction();
  if (failure === 'unsupported') return null;

  const isDisabled = failure === 'disabled';
  return (
    <>
      {isDisabled && (
        <Button label={t('tags.nfc.turnOn')} onPress={() => runAction(nfc.openSettings())} />
      )}
      <Button
        label={label}
        icon={RotateCw}
        variant={isDisabled ? 'tinted' : 'primary'}
        onPress={onRetry}
      />
    </>
  );
}

import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';

import { Button, Card, Notice, Section, StepList, Text } from '@/components/ui';
import { useFindMy } from '@/hooks/useFindMy';
import { useTracker } from '@/store';

const STEP_KEYS = ['open', 'share', 'send'] as const;

export function FindMySharingSection({ itemId }: { itemId: string }) {
  const { t } = useTranslation();
  const { tracker } = useTracker();
  const { hasFindMy, openFindMy } = useFindMy();

  return (
    <Section title={t('claim.findMy.title')}>
      <Card isPadded>
        {tracker?.currentItemId !== itemId && (
          <Text color="secondaryText">{t('claim.findMy.noTracker')}</Text>
        )}
        <StepList steps={STEP_KEYS.map((key) => t(`claim.findMy.steps.${key}`))} />
        <Text variant="small" color="secondaryText">
          {t('claim.findMy.expiry')}
        </Text>
        {hasFindMy && (
          <Button
            label={t('claim.findMy.open')}
            icon={ExternalLink}
            variant="tinted"
            shape="compact"
            onPress={openFindMy}
          />
        )}
        {hasFindMy === false && <Notice tone="neutral" message={t('claim.findMy.unavailable')} />}
      </Card>
    </Section>
  );
}

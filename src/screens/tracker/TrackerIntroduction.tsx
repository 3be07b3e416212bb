import { useNavigation } from '@react-navigation/native';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Plus from 'lucide-react-native/icons/plus';
import Radar from 'lucide-react-native/icons/radar';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/shared/EmptyState';
import { Button, Card, StepList } from '@/components/ui';
import type { FindMy } from '@/hooks/useFindMy';
import { spacing } from '@/theme';

import { NoFindMyNotice } from './NoFindMyNotice';

export function TrackerIntroduction({ findMy }: { findMy: FindMy }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState icon={Radar} title={t('tracker.empty.title')} message={t('tracker.empty.message')}>
      <View style={styles.content}>
        <Button
          icon={Plus}
          label={t('tracker.register')}
          onPress={() => navigation.navigate('TrackerForm')}
        />
        <Card isPadded>
          <StepList
            steps={[
              t('tracker.empty.pairStep'),
              t('tracker.empty.serialStep'),
              t('tracker.empty.assignStep'),
            ]}
          />
        </Card>
        {findMy.hasFindMy && (
          <Button
            variant="outline"
            icon={ExternalLink}
            label={t('tracker.setUp')}
            onPress={findMy.openFindMy}
          />
        )}
        {findMy.hasFindMy === false && <NoFindMyNotice />}
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.l },
});

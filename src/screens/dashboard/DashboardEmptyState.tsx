import Bell from 'lucide-react-native/icons/bell';
import Luggage from 'lucide-react-native/icons/luggage';
import Nfc from 'lucide-react-native/icons/nfc';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { EmptyState } from '@/components/shared/EmptyState';
import { LuggageScene } from '@/components/shared/LuggageScene';
import { Card, IconTile, Rings, Text } from '@/components/ui';
import { sizes, spacing } from '@/theme';

const STEPS = [
  { key: 'describe', icon: Luggage, tone: 'info' },
  { key: 'link', icon: Nfc, tone: 'purple' },
  { key: 'alert', icon: Bell, tone: 'success' },
] as const;

/** Below this window height the steps would push the button off the screen. */
const MIN_HEIGHT_FOR_STEPS = 740;

export function DashboardEmptyState({ onAddItem }: { onAddItem: () => void }) {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  const ringSize = Math.min(280, height * 0.3);

  return (
    <EmptyState
      illustration={
        <Rings size={ringSize}>
          <LuggageScene width={ringSize * 0.95} />
        </Rings>
      }
      title={t('dashboard.empty.title')}
      message={t('dashboard.empty.message')}
      action={{ label: t('dashboard.addItem'), icon: Plus, onPress: onAddItem }}
    >
      {height / fontScale >= MIN_HEIGHT_FOR_STEPS && (
        <Card isPadded style={styles.steps}>
          {STEPS.map(({ key, icon, tone }) => (
            <View key={key} style={styles.step}>
              <IconTile icon={icon} tone={tone} size={sizes.rowTile} />
              <Text variant="small" weight="medium" color="secondaryText" align="center">
                {t(`dashboard.empty.steps.${key}`)}
              </Text>
            </View>
          ))}
        </Card>
      )}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row' },
  step: { flex: 1, alignItems: 'center', gap: spacing.m },
});

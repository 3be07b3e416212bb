import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { MessagePreset } from '@/api/types';
import { Chip } from '@/components/ui';
import { useRunAction } from '@/hooks/useRunAction';
import { useAccount, useActions } from '@/store';
import { spacing } from '@/theme';
import { playSelectionHaptic } from '@/utils/haptics';

const OWNER_PRESETS: MessagePreset[] = ['thank_you', 'keep_it_safe', 'call_me', 'on_my_way'];

/** One-tap replies. They are sent as codes, so the finder reads them in their own language. */
export function PresetReplies({ scanId }: { scanId: string }) {
  const { t } = useTranslation();
  const { phone, sharePhone } = useAccount();
  const { sendMessage } = useActions();
  const runAction = useRunAction();
  const isPhoneShared = sharePhone && phone !== null;

  function sendPreset(preset: MessagePreset) {
    playSelectionHaptic();
    void runAction(sendMessage(scanId, { preset }));
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      {OWNER_PRESETS.filter((preset) => preset !== 'call_me' || isPhoneShared).map((preset) => (
        <Chip
          key={preset}
          label={t(`common.messagePresets.${preset}`)}
          accessibilityHint={t('conversation.presetHint')}
          onPress={() => sendPreset(preset)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: spacing.m, paddingHorizontal: spacing.xl, paddingVertical: spacing.m },
});

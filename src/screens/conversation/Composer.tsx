import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, useWindowDimensions, View } from 'react-native';

import type { Scan } from '@/api/types';
import { IconButton, Text } from '@/components/ui';
import { useRunAction } from '@/hooks/useRunAction';
import { useActions } from '@/store';
import { createThemedStyles, radii, sizes, spacing, textStyles, useTheme } from '@/theme';
import { countCharacters } from '@/utils/countCharacters';
import { playSelectionHaptic } from '@/utils/haptics';

const MAX_MESSAGE_LENGTH = 500;
const COUNTER_THRESHOLD = 400;
const MAX_INPUT_HEIGHT = 132;

interface ComposerProps {
  scan: Scan;
  draft: string;
  onChange: (draft: string) => void;
}

/** It has no `maxLength`, which would cut pasted text silently and count an emoji twice. */
export function Composer({ scan, draft, onChange }: ComposerProps) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const { fontScale } = useWindowDimensions();
  const styles = useStyles();
  const { sendMessage } = useActions();
  const runAction = useRunAction();
  const [isSending, setIsSending] = useState(false);

  // A multiline input grows with its text, and can keep that height after the app clears it.
  const emptyHeight = sizes.input / 2 + (sizes.input / 2) * fontScale;
  const text = draft.trim();
  const length = countCharacters(text);
  const isTooLong = length > MAX_MESSAGE_LENGTH;
  const lengths = { length, maximum: MAX_MESSAGE_LENGTH };

  async function sendDraft() {
    playSelectionHaptic();
    setIsSending(true);
    if (await runAction(sendMessage(scan.id, { text }))) onChange('');
    setIsSending(false);
  }

  function getHint() {
    if (isTooLong) return t('conversation.composer.tooLong', lengths);
    if (length >= COUNTER_THRESHOLD) return t('conversation.composer.counter', lengths);
    return t('conversation.composer.hint');
  }

  return (
    <>
      <View style={styles.row}>
        <TextInput
          multiline
          value={draft}
          onChangeText={onChange}
          aria-label={t('conversation.composer.label')}
          placeholder={t('conversation.composer.label')}
          placeholderTextColor={colors.mutedText}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          style={[
            styles.input,
            draft === '' && { height: emptyHeight },
            isTooLong && styles.invalidInput,
          ]}
        />
        <IconButton
          icon={ArrowUp}
          label={t('conversation.composer.send')}
          variant="primary"
          disabled={length === 0 || isTooLong || isSending || scan.isClosed}
          style={styles.sendButton}
          onPress={sendDraft}
        />
      </View>
      {!scan.isClosed && (
        <Text
          role={isTooLong ? 'alert' : undefined}
          variant="caption"
          color={isTooLong ? 'dangerText' : 'mutedText'}
          align="center"
          // With large text and the keyboard open, the hint must leave space for the messages.
          maxFontSizeMultiplier={1.3}
        >
          {getHint()}
        </Text>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.m },
  input: {
    ...textStyles.body,
    flex: 1,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.l,
    paddingBottom: spacing.l,
    borderWidth: 1,
    borderRadius: radii.sheet,
    borderColor: colors.inputBorder,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  invalidInput: { borderColor: colors.dangerText },
  sendButton: { width: sizes.input, height: sizes.input },
}));

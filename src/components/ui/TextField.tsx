import type { LucideIcon } from 'lucide-react-native';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';

import { createThemedStyles, fontFamilies, sizes, spacing, textStyles, useTheme } from '@/theme';

import { Field, useInputFrameStyles, type FieldProps } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

export interface TextFieldProps extends FieldProps, TextInputProps {
  ref?: Ref<TextInput>;
  icon?: LucideIcon;
  trailing?: ReactNode;
  /** Masks the text and adds a button that reveals it. */
  isPassword?: boolean;
}

export function TextField({
  label,
  labelNote,
  hint,
  error,
  icon,
  trailing,
  isPassword = false,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const frameStyles = useInputFrameStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <Field label={label} labelNote={labelNote} hint={hint} error={error}>
      <View
        style={[
          frameStyles.frame,
          isFocused && (error ? frameStyles.invalidFocused : frameStyles.focused),
          Boolean(error) && frameStyles.invalid,
        ]}
      >
        {icon && <Icon icon={icon} color="mutedText" />}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.mutedText}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          {...(isPassword && {
            secureTextEntry: !isRevealed,
            autoCapitalize: 'none',
            autoCorrect: false,
          })}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multilineInput, style]}
          {...inputProps}
        />
        {isPassword && (
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
            color="secondaryText"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {trailing}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // No lineHeight: iOS shifts the text of a single-line input that has one.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.input - 2,
    paddingStart: 0,
    paddingEnd: spacing.l,
    color: colors.text,
    fontFamily: fontFamilies.regular,
    fontSize: textStyles.body.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multilineInput: { minHeight: 96, paddingVertical: spacing.l, textAlignVertical: 'top' },
}));

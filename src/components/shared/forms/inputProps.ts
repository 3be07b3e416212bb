import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import UserRound from 'lucide-react-native/icons/user-round';

import type { TextFieldProps } from '@/components/ui/TextField';
import { PASSWORD_LENGTH } from '@/utils/accountSchemas';

/** For a code or reference number, which the keyboard must neither correct nor complete. */
export const identifierInputProps = {
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: false,
} as const;

const email = {
  icon: Mail,
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

/** The icon, keyboard and autofill hint of each kind of account field. */
export const inputProps = {
  email,
  // iOS pairs a saved password with the field whose content type is `username`.
  signInEmail: { ...email, textContentType: 'username' },
  currentPassword: { icon: Lock, isPassword: true, autoComplete: 'current-password' },
  newPassword: {
    icon: Lock,
    isPassword: true,
    autoComplete: 'new-password',
    passwordRules: `minlength: ${PASSWORD_LENGTH.min}; maxlength: ${PASSWORD_LENGTH.max};`,
  },
  code: { icon: KeyRound, inputMode: 'numeric', autoComplete: 'one-time-code' },
  name: { icon: UserRound, autoComplete: 'name', autoCapitalize: 'words', autoCorrect: false },
  phone: { icon: Phone, inputMode: 'tel', autoComplete: 'tel' },
} as const satisfies Record<string, Partial<TextFieldProps>>;

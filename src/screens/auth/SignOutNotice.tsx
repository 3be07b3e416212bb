import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';

const APPEARANCES = {
  session_expired: { tone: 'warning', icon: Clock },
  account_deleted: { tone: 'success', icon: CircleCheck },
} as const;

/** Explains a sign-out that the user did not make with the Sign out button. */
export function SignOutNotice({ reason }: { reason: keyof typeof APPEARANCES }) {
  const { t } = useTranslation();
  return (
    <Notice
      {...APPEARANCES[reason]}
      title={t(`auth.signOutReasons.${reason}.title`)}
      message={t(`auth.signOutReasons.${reason}.message`)}
    />
  );
}

import type { onboarding as english } from '../en/onboarding';
import type { Translation } from '../translation';

export const onboarding: Translation<typeof english> = {
  title: 'Restez joignable',
  subtitle: 'Choisissez comment vous joindre après un scan.',
  alertsPrompt: 'Avec votre autorisation.',
  alertsGranted: 'Une alerte à chaque scan.',
  continue: 'Continuer',
  continueAnyway: 'Continuer quand même',
  switchAccount: 'Utiliser un autre compte',
};

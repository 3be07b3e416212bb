import type { onboarding as english } from '../en/onboarding';
import type { Translation } from '../translation';

export const onboarding: Translation<typeof english> = {
  title: 'Restez joignable',
  subtitle: 'Choisissez comment vous joindre après un scan.',
  alertsPrompt: 'Votre téléphone demandera l’autorisation.',
  alertsGranted: 'Sachez aussitôt qu’une étiquette est scannée.',
  continue: 'Continuer',
  continueAnyway: 'Continuer quand même',
  switchAccount: 'Utiliser un autre compte',
};

export const onboarding = {
  title: 'Stay reachable',
  subtitle: 'Choose how a finder can get in touch with you.',
  alertsPrompt: 'Your phone will ask for permission.',
  alertsGranted: 'Know the moment a tag is scanned.',
  continue: 'Continue',
  continueAnyway: 'Continue anyway',
  switchAccount: 'Use another account',
} as const;

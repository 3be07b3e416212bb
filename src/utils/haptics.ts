import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

const FEEDBACK_TYPES = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error,
};

export function playSelectionHaptic(): void {
  void selectionAsync();
}

export function playOutcomeHaptic(outcome: keyof typeof FEEDBACK_TYPES): void {
  void notificationAsync(FEEDBACK_TYPES[outcome]);
}

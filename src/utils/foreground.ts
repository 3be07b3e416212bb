import { AppState } from 'react-native';

/** Calls `handler` whenever the app becomes active. Returns the function that unsubscribes. */
export function subscribeToForeground(handler: () => void): () => void {
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') handler();
  });
  return () => subscription.remove();
}

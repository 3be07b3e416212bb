import { LoadingState } from '@/components/shared/LoadingState';
import { Screen } from '@/components/shared/Screen';

export function SettingsScreen() {
  return (
    <Screen>
      <LoadingState />
    </Screen>
  );
}

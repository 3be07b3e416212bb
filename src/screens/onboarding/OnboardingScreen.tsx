import { LoadingState } from '@/components/shared/LoadingState';
import { Screen } from '@/components/shared/Screen';

export function OnboardingScreen() {
  return (
    <Screen>
      <LoadingState />
    </Screen>
  );
}

import { LoadingState } from '@/components/shared/LoadingState';
import { Screen } from '@/components/shared/Screen';

export function FlightsScreen() {
  return (
    <Screen>
      <LoadingState />
    </Screen>
  );
}

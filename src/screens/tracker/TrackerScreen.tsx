import { LoadingState } from '@/components/shared/LoadingState';
import { Screen } from '@/components/shared/Screen';

export function TrackerScreen() {
  return (
    <Screen>
      <LoadingState />
    </Screen>
  );
}

import { LoadingState } from '@/components/shared/LoadingState';
import { Screen } from '@/components/shared/Screen';

export function ScansScreen() {
  return (
    <Screen>
      <LoadingState />
    </Screen>
  );
}

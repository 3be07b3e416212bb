import { LoadingState } from '@/components/shared/LoadingState';
import { Screen } from '@/components/shared/Screen';

export function SignInScreen() {
  return (
    <Screen>
      <LoadingState />
    </Screen>
  );
}

import { useRunAction } from '@/hooks/useRunAction';
import { useActions } from '@/store';

export function useSetFlightLink() {
  const { linkFlightItem, unlinkFlightItem } = useActions();
  const runAction = useRunAction();
  return function setFlightLink(flightId: string, itemId: string, isLinked: boolean) {
    return runAction(
      isLinked ? linkFlightItem(flightId, itemId) : unlinkFlightItem(flightId, itemId),
    );
  };
}

import PlaneLanding from 'lucide-react-native/icons/plane-landing';
import Trash from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { useDialogs } from '@/components/shared/dialogs/DialogProvider';
import { EmptyState } from '@/components/shared/EmptyState';
import { Screen } from '@/components/shared/Screen';
import { StackHeader } from '@/components/shared/StackHeader';
import { SyncNotices } from '@/components/shared/SyncNotices';
import { SyncRefreshControl } from '@/components/shared/SyncRefreshControl';
import { Button } from '@/components/ui';
import { useFlightRefresh } from '@/hooks/useFlightRefresh';
import { useRunAction } from '@/hooks/useRunAction';
import type { RootScreenProps } from '@/navigation/routes';
import { useActions, useFlight } from '@/store';
import { formatFlightNumber } from '@/utils/flightNumber';

import { FlightPass } from './FlightPass';
import { FlightTimestamp } from './FlightTimestamp';
import { ItemChecklist } from './ItemChecklist';
import { useSetFlightLink } from './useSetFlightLink';

export function FlightScreen({ navigation, route }: RootScreenProps<'Flight'>) {
  const { flightId } = route.params;
  const { t } = useTranslation();
  const { requestConfirmation } = useDialogs();
  const { deleteFlight } = useActions();
  const runAction = useRunAction();
  const setFlightLink = useSetFlightLink();
  const refreshFlights = useFlightRefresh();
  const flight = useFlight(flightId);
  const header = <StackHeader title={t('flights.detailTitle')} />;

  if (!flight) {
    return (
      <Screen header={header}>
        <EmptyState
          icon={PlaneLanding}
          title={t('flights.removed')}
          message={t('flights.removedMessage')}
          action={{ label: t('common.done'), onPress: navigation.goBack }}
        />
      </Screen>
    );
  }

  async function removeFlight(flightIata: string) {
    const isConfirmed = await requestConfirmation({
      title: t('flights.removeTitle', { flightNumber: formatFlightNumber(flightIata) }),
      message: t('flights.removeMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed && (await runAction(deleteFlight(flightId), t('flights.removed'))))
      navigation.goBack();
  }

  return (
    <Screen header={header} refreshControl={<SyncRefreshControl task={refreshFlights} />}>
      <SyncNotices operationKey={`flights/${flightId}`} />
      <FlightPass flight={flight}>
        <FlightTimestamp flight={flight} />
      </FlightPass>
      <ItemChecklist
        selectedIds={flight.itemIds}
        onChange={(itemId, isSelected) => setFlightLink(flightId, itemId, isSelected)}
      />
      <Button
        variant="dangerTinted"
        icon={Trash}
        label={t('flights.remove')}
        onPress={() => removeFlight(flight.flightIata)}
      />
    </Screen>
  );
}

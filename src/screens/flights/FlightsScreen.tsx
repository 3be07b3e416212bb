import { useNavigation } from '@react-navigation/native';
import Plane from 'lucide-react-native/icons/plane';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import type { Flight } from '@/api/types';
import { EmptyState } from '@/components/shared/EmptyState';
import { Screen, ScreenFrame, useContentStyle } from '@/components/shared/Screen';
import { SyncGate } from '@/components/shared/SyncGate';
import { SyncNotices } from '@/components/shared/SyncNotices';
import { SyncRefreshControl } from '@/components/shared/SyncRefreshControl';
import { TabHeader } from '@/components/shared/TabHeader';
import { Section } from '@/components/ui';
import { useFlightRefresh } from '@/hooks/useFlightRefresh';
import { useDateFormatter } from '@/i18n/DateFormatterProvider';
import { useFlights } from '@/store';
import { spacing } from '@/theme';
import { groupFlights } from '@/utils/flightSchedule';

import { FlightCard } from './FlightCard';

export function FlightsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const contentStyle = useContentStyle();
  const flights = useFlights();
  const { current, past } = groupFlights(flights, useDateFormatter().now);
  const refreshControl = <SyncRefreshControl task={useFlightRefresh()} />;
  const addAction = { label: t('flights.add'), onPress: () => navigation.navigate('AddFlight') };

  if (flights.length === 0) {
    return (
      <Screen
        header={<TabHeader title={t('common.tabs.flights')} />}
        refreshControl={refreshControl}
      >
        <SyncNotices operationKey="flights" />
        <SyncGate>
          <EmptyState
            icon={Plane}
            title={t('flights.empty.title')}
            message={t('flights.empty.message')}
            action={{ ...addAction, icon: Plus }}
          />
        </SyncGate>
      </Screen>
    );
  }

  // The notices are part of the first row, because an empty list header would leave a gap.
  const renderFlight = ({ item, index }: { item: Flight; index: number }) => (
    <View style={styles.row}>
      {index === 0 && <SyncNotices operationKey="flights" />}
      {index === current.length && <Section title={t('flights.earlier')} />}
      <FlightCard flight={item} isPast={index >= current.length} />
    </View>
  );

  return (
    <ScreenFrame
      header={
        <TabHeader
          title={t('common.tabs.flights')}
          subtitle={t('flights.localTimes')}
          addAction={addAction}
        />
      }
    >
      <FlatList
        data={[...current, ...past]}
        renderItem={renderFlight}
        initialNumToRender={4}
        refreshControl={refreshControl}
        contentContainerStyle={contentStyle}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.l },
});

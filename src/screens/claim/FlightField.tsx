import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plane from 'lucide-react-native/icons/plane';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Flight } from '@/api/types';
import { useDialogs } from '@/components/shared/dialogs/DialogProvider';
import { Field, Icon, Text, Touchable, useInputFrameStyles } from '@/components/ui';
import { useDateFormatter } from '@/i18n/DateFormatterProvider';
import { useFlights } from '@/store';
import { spacing } from '@/theme';
import { sortByLatestDeparture } from '@/utils/flightSchedule';

import { formatFlight } from './claimFacts';

/** The chooser is not virtualised, and an account can hold 1,000 flights. */
const MAX_OPTION_COUNT = 20;

interface FlightFieldProps {
  itemId: string;
  flightId: string | null;
  onChange: (flight: Flight | null) => void;
}

export function FlightField({ itemId, flightId, onChange }: FlightFieldProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requestChoice } = useDialogs();
  const { formatWeekdayDate } = useDateFormatter();
  const frameStyles = useInputFrameStyles();
  const flights = useFlights();
  const selectedFlight = flights.find(({ id }) => id === flightId);
  const label = t('claim.facts.flight');
  const value = selectedFlight ? formatFlight(t, selectedFlight) : t('claim.form.noFlight');

  async function chooseFlight() {
    const isLinked = (flight: Flight) => flight.itemIds.includes(itemId);
    const flightOptions = sortByLatestDeparture(flights)
      .sort((a, b) => Number(isLinked(b)) - Number(isLinked(a)))
      .slice(0, MAX_OPTION_COUNT)
      .map((flight) => ({
        label: formatFlight(t, flight),
        description: formatWeekdayDate(flight.date),
        isSelected: flight === selectedFlight,
        value: () => onChange(flight),
      }));
    const runOption = await requestChoice({
      title: t('claim.form.chooseFlight'),
      options: [
        ...flightOptions,
        {
          label: t('claim.form.noFlight'),
          isSelected: !selectedFlight,
          value: () => onChange(null),
        },
        {
          label: t('claim.form.addFlight'),
          value: () => navigation.navigate('AddFlight', { itemId }),
        },
      ],
    });
    runOption?.();
  }

  return (
    <Field label={label}>
      <Touchable
        aria-label={`${label}, ${value}`}
        style={[frameStyles.frame, styles.frame]}
        onPress={chooseFlight}
      >
        <Icon icon={Plane} color="mutedText" />
        <Text variant="body" color={selectedFlight ? 'text' : 'mutedText'} style={styles.value}>
          {value}
        </Text>
        <Icon icon={ChevronDown} color="mutedText" />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: { paddingEnd: spacing.l },
  value: { flex: 1 },
});

import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui';
import { useDateFormatter } from '@/i18n/DateFormatterProvider';
import type { FlightDetails } from '@/utils/flightSchedule';
import { describeFlightStatus } from '@/utils/flightStatus';

export function FlightStatusBadge({ flight }: { flight: FlightDetails }) {
  const { t } = useTranslation();
  const { label, tone } = describeFlightStatus(flight, useDateFormatter().now, t);
  return <Badge label={label} tone={tone} icon={tone === 'warning' ? Clock : undefined} />;
}

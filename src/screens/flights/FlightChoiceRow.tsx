import Plane from 'lucide-react-native/icons/plane';

import { IconTile, Row } from '@/components/ui';
import { useFlightSummary } from '@/hooks/useFlightSummary';
import { sizes } from '@/theme';
import type { FlightDetails } from '@/utils/flightSchedule';

import { SelectionMark } from './SelectionMark';

interface FlightChoiceRowProps {
  flight: FlightDetails;
  role: 'checkbox' | 'radio';
  isSelected: boolean;
  onPress: () => void;
}

export function FlightChoiceRow({ flight, isSelected, ...props }: FlightChoiceRowProps) {
  return (
    <Row
      {...useFlightSummary(flight)}
      {...props}
      aria-checked={isSelected}
      leading={<IconTile icon={Plane} size={sizes.rowTile} />}
      trailing={<SelectionMark isSelected={isSelected} />}
    />
  );
}

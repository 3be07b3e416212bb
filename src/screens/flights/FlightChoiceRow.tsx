import Plane from 'lucide-react-native/icons/plane';

import { IconTile, Row } from '@/components/ui';

import type { FlightDetails } from './flightSchedule';
import { SelectionMark } from './SelectionMark';
import { useFlightSummary } from './useFlightSummary';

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
      leading={<IconTile icon={Plane} size={40} />}
      trailing={<SelectionMark isSelected={isSelected} />}
    />
  );
}

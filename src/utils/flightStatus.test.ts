import { createI18n } from '@/i18n/createI18n';

import { buildFlight } from '../../test/builders';
import { describeFlightStatus } from './flightStatus';

const { t } = createI18n('en');

test.each([
  [{}, 'Scheduled'],
  [{ depEstimated: '2027-01-11T14:52:00Z' }, 'Scheduled'],
  [{ depEstimated: '2027-01-11T15:15:00Z' }, 'Delayed 25 min'],
  [{ depEstimated: '2027-01-11T16:55:00Z' }, 'Delayed 2 h 05'],
  [{ depEstimated: '2027-01-11T15:15:00Z', status: 'cancelled' }, 'Cancelled'],
  [{ isManual: true }, 'Entered by you'],
])('a flight with %j is labelled %s', (fields, expected) => {
  expect(describeFlightStatus(buildFlight(fields), new Date('2027-01-11T12:00:00Z'), t).label).toBe(
    expected,
  );
});

test('a past flight that was never refreshed is not labelled as scheduled', () => {
  expect(describeFlightStatus(buildFlight(), new Date('2027-01-15T12:00:00Z'), t).label).toBe(
    'Status unknown',
  );
});

import { buildFlight } from '../../test/builders';
import { getArrivalDate, groupFlights, isRefreshable, selectNearestFlight } from './flightSchedule';

const buildFlightOn = (date) =>
  buildFlight({
    id: date,
    date,
    depScheduled: `${date}T14:50:00Z`,
    arrScheduled: `${date}T16:35:00Z`,
  });

test.each([
  ['2027-01-10T14:49:00Z', false],
  ['2027-01-10T14:50:00Z', true],
  ['2027-01-12T14:50:00Z', true],
  ['2027-01-12T14:51:00Z', false],
])('at %s, a flight that departs at 2027-01-11T14:50Z is refreshable: %s', (now, expected) => {
  expect(isRefreshable(buildFlight(), new Date(now))).toBe(expected);
});

test('a manual flight is never refreshable', () => {
  expect(isRefreshable(buildFlight({ isManual: true }), new Date('2027-01-11T14:00:00Z'))).toBe(
    false,
  );
});

test('the arrival date is the day at the destination', () => {
  expect(
    getArrivalDate(
      buildFlight({ arrScheduled: '2027-01-12T02:00:00Z', arrTimeZone: 'America/New_York' }),
    ),
  ).toBe('2027-01-11');
});

test('current flights come soonest first, and past flights latest first', () => {
  const flights = ['2027-01-01', '2027-01-20', '2027-01-05', '2027-01-11'].map(buildFlightOn);

  const { current, past } = groupFlights(flights, new Date('2027-01-11T18:00:00Z'));

  expect([current, past].map((group) => group.map(({ id }) => id))).toEqual([
    ['2027-01-11', '2027-01-20'],
    ['2027-01-05', '2027-01-01'],
  ]);
});

test("yesterday's flight is nearer than the return next week", () => {
  const flights = ['2027-01-18', '2027-01-10'].map(buildFlightOn);

  expect(selectNearestFlight(flights, new Date('2027-01-11T12:00:00Z')).id).toBe('2027-01-10');
});

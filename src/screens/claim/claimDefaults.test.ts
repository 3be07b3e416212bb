import { buildFlight, buildItem } from '../../../test/builders';
import { suggestClaim } from './claimDefaults';

const NOW = new Date('2027-01-20T12:00:00Z');
const item = buildItem({ status: 'lost', lostAt: '2027-01-11T23:30:00Z' });

const buildLinkedFlight = (id, depScheduled, fields = {}) =>
  buildFlight({ id, depScheduled, itemIds: [item.id], ...fields });

test('the suggested flight is the last linked one that left before the loss', () => {
  const flights = [
    buildLinkedFlight('first leg', '2027-01-11T08:00:00Z'),
    buildLinkedFlight('second leg', '2027-01-11T14:00:00Z'),
    buildLinkedFlight('return', '2027-01-18T14:00:00Z'),
    buildLinkedFlight('unlinked', '2027-01-11T18:00:00Z', { itemIds: [] }),
  ];

  expect(suggestClaim(item, flights, NOW).flightId).toBe('second leg');
});

test('the arrival date is the one at the arrival airport', () => {
  const arrival = { arrScheduled: '2027-01-11T22:00:00Z', arrTimeZone: 'Asia/Tokyo' };
  const flight = buildLinkedFlight('overnight', '2027-01-11T09:00:00Z', arrival);

  expect(suggestClaim(item, [flight], NOW).arrivalDate).toBe('2027-01-12');
});

test('a flight from an earlier trip is ignored in favour of the local date of the loss', () => {
  const flights = [buildLinkedFlight('last year', '2026-08-01T08:00:00Z')];

  expect(suggestClaim(item, flights, NOW)).toEqual({ flightId: null, arrivalDate: '2027-01-12' });
});

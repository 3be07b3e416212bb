import { toAirportTime } from './airportTime';

test('midnight at an airport is 00:00 of the new day', () => {
  expect(toAirportTime('2027-01-11T15:00:00Z', 'Asia/Tokyo')).toMatchObject({
    date: '2027-01-12',
    time: '00:00',
  });
});

test('a time zone that the device lacks gives a time marked as UTC', () => {
  expect(toAirportTime('2027-01-11T15:00:00Z', 'Europe/Atlantis')).toMatchObject({
    time: '15:00',
    isUtcFallback: true,
  });
});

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

afterEach(() => jest.restoreAllMocks());

test.each([
  ['11/01/2027, 2:05\u202fpm', '14:05'],
  ['11/01/2027, 12:05 pm', '12:05'],
  ['11/01/2027 at 12:05 AM', '00:05'],
])('reads %p, which an iPhone set to a 12-hour clock can format, as %s', (text, time) => {
  jest.spyOn(Intl.DateTimeFormat.prototype, 'format', 'get').mockReturnValue(() => text);
  expect(toAirportTime('2027-01-11T13:05:00Z', 'Europe/Paris')).toMatchObject({
    date: '2027-01-11',
    time,
  });
});

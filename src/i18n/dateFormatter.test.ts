import { createI18n } from './createI18n';
import { createDateFormatter } from './dateFormatter';

const NOW = new Date('2027-01-11T14:35:00+01:00');

const createFormatter = (language, regionCode = 'GB') =>
  createDateFormatter({ t: createI18n(language).t, language, regionCode, now: NOW });

test('a timestamp from today is the time alone', () => {
  expect(createFormatter('en').formatTimestamp('2027-01-11T13:32:00Z')).toBe('14:32');
});

test('a timestamp from another day includes the date', () => {
  expect(createFormatter('en').formatTimestamp('2027-01-10T13:32:00Z')).toBe('10 Jan, 14:32');
});

test.each([
  ['en', 'GB', '10 Jan'],
  ['en', 'US', 'Jan 10'],
  ['fr', 'US', '10 janv.'],
])('a date in %s on a device in %s reads "%s"', (language, regionCode, expected) => {
  expect(createFormatter(language, regionCode).formatDate('2027-01-10')).toBe(expected);
});

test('a date in another year includes the year', () => {
  expect(createFormatter('en').formatDate('2026-12-28')).toBe('28 Dec 2026');
});

test.each([
  ['2027-01-11T13:36:00Z', 'just now'],
  ['2027-01-11T13:21:00Z', '14 min ago'],
  ['2027-01-11T10:00:00Z', '3 h ago'],
  ['2027-01-10T22:00:00Z', 'yesterday'],
  ['2027-01-02T10:00:00Z', 'on 2 Jan'],
])('the age of %s is "%s"', (instant, expected) => {
  expect(createFormatter('en').formatAge(instant)).toBe(expected);
});

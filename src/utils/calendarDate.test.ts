import { toCalendarDate } from './calendarDate';

test('a date picked just after local midnight keeps its day', () => {
  expect(toCalendarDate(new Date(2027, 7, 27, 0, 15))).toBe('2027-08-27');
});

import { buildScan } from '../../../test/builders';
import { getPeriodStart, groupScansByDay } from './scanPeriods';

test('a period starts at local midnight', () => {
  expect(getPeriodStart('2027-01-11', 7)).toBe('2027-01-03T23:00:00.000Z');
});

test('scans are grouped by their local date', () => {
  const scans = ['2027-01-11T08:00:00Z', '2027-01-10T23:15:00Z', '2027-01-10T22:45:00Z'].map((at) =>
    buildScan({ at }),
  );

  expect(groupScansByDay(scans)).toEqual([
    { key: '2027-01-11', data: [scans[0], scans[1]] },
    { key: '2027-01-10', data: [scans[2]] },
  ]);
});

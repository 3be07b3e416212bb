import { createI18n } from '@/i18n/createI18n';

import { buildClaim, buildItem } from '../../../test/builders';
import { buildClaimReminders } from './claimReminders';

const { t } = createI18n('en');
const CLAIM = buildClaim();

const listReminders = (claim, now) =>
  buildClaimReminders(t, buildItem({ claim }), new Date(now)).map(({ at, body }) => [
    at.toISOString(),
    body,
  ]);

test('an item without a claim has no reminder', () => {
  expect(listReminders(null, '2027-01-10T20:00:00Z')).toEqual([]);
});

test('a new claim reminds at 09:00 local time of the report, the loss and court action', () => {
  expect(listReminders(CLAIM, '2027-01-10T20:00:00Z')).toEqual([
    ['2027-01-11T08:00:00.000Z', expect.stringContaining('reported it')],
    ['2027-01-31T08:00:00.000Z', expect.stringContaining('claim it as lost')],
    ['2028-12-11T08:00:00.000Z', expect.stringContaining('30 days left to start court action')],
  ]);
});

test('the loss reminder survives opening the app earlier on its day', () => {
  expect(listReminders(CLAIM, '2027-01-31T06:00:00Z')[0][0]).toBe('2027-01-31T08:00:00.000Z');
});

test('a return recorded after the advance reminder still gets the last-day reminder', () => {
  const [first] = listReminders({ ...CLAIM, returnedOn: '2027-01-15' }, '2027-01-21T12:00:00Z');

  expect(first).toEqual([
    '2027-01-22T08:00:00.000Z',
    'Last day to complain in writing about damage.',
  ]);
});

import { createI18n } from '@/i18n/createI18n';

import { createClaimSchema, createDescriptionSchema } from './claimSchemas';

const { t } = createI18n('en');
const VALUES = { flightId: null, arrivalDate: '2027-01-10', fileReference: ' ', reportedOn: null };
const schema = createClaimSchema(t, '2027-01-15');

test('a blank file reference clears it', () => {
  expect(schema.parse(VALUES).fileReference).toBeNull();
});

test.each([
  ['fileReference', 'X'.repeat(31)],
  ['arrivalDate', '2027-01-16'],
  ['reportedOn', '2027-01-09'],
])('%s rejects %s', (field, value) => {
  const { error } = schema.safeParse({ ...VALUES, [field]: value });

  expect(error.issues.map(({ path }) => path)).toEqual([[field]]);
});

test('contents over 500 characters are rejected', () => {
  const { error } = createDescriptionSchema(t).safeParse({ brand: '', contents: 'x'.repeat(501) });

  expect(error.issues.map(({ path }) => path)).toEqual([['contents']]);
});

import { createI18n } from '@/i18n/createI18n';

import {
  createItemSchema,
  createLossDetailsSchema,
  getItemFormValues,
  pickDirtyValues,
} from './itemSchemas';

const { t } = createI18n('en');

const parseItem = (values) =>
  createItemSchema(t).safeParse({ ...getItemFormValues(undefined), name: 'Bag', ...values });
const parseLossDetails = (values) =>
  createLossDetailsSchema(t).safeParse({ lastKnownLocation: '', lostNote: '', ...values });
const getMessages = (result) => result.error?.issues.map(({ message }) => message);

test('a name of spaces is rejected', () => {
  expect(getMessages(parseItem({ name: '   ' }))).toEqual(['Give this item a name.']);
});

test('a name is limited to 60 characters, not UTF-16 code units', () => {
  expect(parseItem({ name: '🧳'.repeat(60) }).success).toBe(true);
  expect(getMessages(parseItem({ name: '🧳'.repeat(61) }))).toEqual([
    'Use 60 characters at most. You have 61.',
  ]);
});

test.each([
  ['AF 123456', 'AF123456'],
  ['0 057 123456', '0057123456'],
  ['  ', null],
])('the receipt number %j is saved as %j', (input, expected) => {
  expect(parseItem({ receiptNumber: input }).data?.receiptNumber).toBe(expected);
});

test.each(['A12', '1'.repeat(21), '<script>alert(1)</script>'])(
  'the receipt number %j is rejected',
  (receiptNumber) => {
    expect(getMessages(parseItem({ receiptNumber }))).toEqual(['Use 4 to 20 letters and digits.']);
  },
);

test('blank loss details are cleared', () => {
  expect(parseLossDetails({ lostNote: ' \n' }).data).toEqual({
    lastKnownLocation: null,
    lostNote: null,
  });
});

test.each([
  ['lastKnownLocation', 120],
  ['lostNote', 300],
])('%s is limited to %d characters', (field, limit) => {
  expect(parseLossDetails({ [field]: 'a'.repeat(limit) }).success).toBe(true);
  expect(parseLossDetails({ [field]: 'a'.repeat(limit + 1) }).success).toBe(false);
});

test('pickDirtyValues keeps a cleared field and drops an untouched one', () => {
  expect(pickDirtyValues({ name: 'Bag', colour: null }, { colour: true })).toEqual({
    colour: null,
  });
});

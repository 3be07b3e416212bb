import { createI18n } from '@/i18n/createI18n';

import { createFieldSchemas, createProfileSchema } from './accountSchemas';

const { t } = createI18n('en');
const fields = createFieldSchemas(t);

function parseProfile(values) {
  const defaults = {
    displayName: 'Ana',
    phone: '',
    email: '',
    sharePhone: false,
    shareEmail: false,
  };
  return createProfileSchema(t, 'FR').safeParse({ ...defaults, ...values });
}

test.each(['06 39 98 12 34', '+33 (0)6 39 98 12 34', '0033639981234'])(
  'the phone number %s becomes E.164',
  (phone) => expect(parseProfile({ phone }).data.phone).toBe('+33639981234'),
);

test('an email is trimmed and put in lower case', () => {
  expect(fields.email.parse(' Ana@Example.com ')).toBe('ana@example.com');
});

test('blank contacts become null', () => {
  expect(parseProfile({ phone: ' ', email: ' ' }).data).toMatchObject({ phone: null, email: null });
});

test('a name of 60 emoji is accepted', () => {
  expect(parseProfile({ displayName: '🧳'.repeat(60) }).success).toBe(true);
});

test.each([
  [{ displayName: ' ' }, 'displayName', t('auth.validation.nameRequired')],
  [{ displayName: 'a'.repeat(61) }, 'displayName', 'Use 60 characters at most. You have 61.'],
  [{ phone: '0639', sharePhone: true }, 'phone', t('auth.validation.phoneInvalid')],
  [{ email: '<script>alert(1)</script>' }, 'email', t('auth.validation.emailInvalid')],
  [{ sharePhone: true }, 'phone', t('auth.validation.sharedPhoneRequired')],
  [{ shareEmail: true }, 'email', t('auth.validation.sharedEmailRequired')],
])('the profile %j is rejected at %s', (values, field, message) => {
  expect(parseProfile(values).error.issues[0]).toMatchObject({ path: [field], message });
});

test.each([
  [7, false],
  [8, true],
  [128, true],
  [129, false],
])('a new password of %i characters is valid: %s', (characterCount, isValid) => {
  expect(fields.newPassword.safeParse('🔑'.repeat(characterCount)).success).toBe(isValid);
});

test('a password keeps its spaces', () => {
  expect(fields.newPassword.parse(' two words ')).toBe(' two words ');
});

test.each([' 012345\n', '012 345', '012-345', '０１２３４５'])('the code %j is read', (input) => {
  expect(fields.code.parse(input)).toBe('012345');
});

test.each(['', '12345', '1234567', '12345a'])('the code %j is rejected', (input) => {
  expect(fields.code.safeParse(input).error.issues[0].message).toBe(
    t('auth.validation.codeInvalid'),
  );
});

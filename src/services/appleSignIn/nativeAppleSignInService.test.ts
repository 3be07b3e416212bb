import { createHash } from 'node:crypto';

import { signInAsync } from 'expo-apple-authentication';

import { nativeAppleSignInService as apple } from './nativeAppleSignInService';

jest.mock('expo-apple-authentication', () => ({
  AppleAuthenticationScope: { FULL_NAME: 0 },
  formatFullName: ({ givenName, familyName }) => [givenName, familyName].filter(Boolean).join(' '),
  signInAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  randomUUID: () => require('node:crypto').randomUUID(),
  digestStringAsync: async (algorithm, text) =>
    require('node:crypto').createHash(algorithm).update(text).digest('hex'),
}));

function requestMockCredential(overrides = {}) {
  const fullName = { givenName: null, familyName: null };
  signInAsync.mockResolvedValue({
    identityToken: 'jwt',
    authorizationCode: 'code',
    fullName,
    ...overrides,
  });
  return apple.requestCredential();
}

test('sends Apple the hash of the nonce that it returns', async () => {
  const { credential } = await requestMockCredential();
  const expectedNonce = createHash('sha256').update(credential.nonce).digest('hex');
  expect(signInAsync.mock.lastCall[0].nonce).toBe(expectedNonce);
});

test('uses a new nonce for each attempt', async () => {
  expect((await requestMockCredential()).credential.nonce).not.toBe(
    (await requestMockCredential()).credential.nonce,
  );
});

test('returns the name from a first authorisation', async () => {
  const { credential } = await requestMockCredential({
    fullName: { givenName: 'Ana', familyName: 'Silva' },
  });
  expect(credential.displayName).toBe('Ana Silva');
});

test('returns no name from a later authorisation', async () => {
  expect((await requestMockCredential()).credential.displayName).toBeUndefined();
});

test('fails without an identity token', async () => {
  expect(await requestMockCredential({ identityToken: null })).toEqual({ outcome: 'failed' });
});

test.each([
  ['ERR_REQUEST_CANCELED', 'cancelled'],
  ['ERR_REQUEST_UNKNOWN', 'failed'],
])('maps %s to %s', async (code, outcome) => {
  signInAsync.mockRejectedValue(Object.assign(new Error(), { code }));
  expect(await apple.requestCredential()).toEqual({ outcome });
});

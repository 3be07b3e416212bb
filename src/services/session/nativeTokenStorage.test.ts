import * as SecureStore from 'expo-secure-store';

import { nativeTokenStorage } from './nativeTokenStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  setItemAsync: jest.fn(),
}));

test('binds a stored token to this device', async () => {
  await nativeTokenStorage.setItem('sessions', 'token');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('sessions', 'token', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

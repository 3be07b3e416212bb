import * as Linking from 'expo-linking';

import { nativeSystemLinks as links } from './nativeSystemLinks';

jest.mock('expo-linking', () => ({ canOpenURL: jest.fn(), openURL: jest.fn() }));

test("opens Find My's Items tab", async () => {
  await links.openFindMy();
  expect(Linking.openURL).toHaveBeenCalledWith('findmy://items');
});

test('Find My is unavailable when the system rejects the query', async () => {
  Linking.canOpenURL.mockRejectedValue(new Error('Unable to open URL'));
  expect(await links.canOpenFindMy()).toBe(false);
});

import { Appearance } from 'react-native';

import { nativeSystemAppearance } from './nativeSystemAppearance';

test.each([
  ['dark', 'dark'],
  ['light', 'light'],
  ['system', 'unspecified'],
])('passes the scheme %p to React Native as %p', (colorScheme, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();
  nativeSystemAppearance.setColorScheme(colorScheme);
  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});

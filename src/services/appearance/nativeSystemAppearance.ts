import { Appearance } from 'react-native';

import type { SystemAppearance } from './systemAppearance';

export const nativeSystemAppearance: SystemAppearance = {
  setColorScheme: (colorScheme) =>
    Appearance.setColorScheme(colorScheme === 'system' ? 'unspecified' : colorScheme),
};

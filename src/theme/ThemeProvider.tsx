import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { useAdapters } from '@/services/AdaptersContext';
import { usePreferences } from '@/store';

import { darkTheme, lightTheme, ThemeContext } from './ThemeContext';

export function ThemeProvider({ children }: { children: ReactNode }) {
  const { systemAppearance } = useAdapters();
  const systemScheme = useColorScheme();
  const { appearance } = usePreferences();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';

  useEffect(() => systemAppearance.setColorScheme(appearance), [systemAppearance, appearance]);

  return (
    <ThemeContext value={isDark ? darkTheme : lightTheme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}

import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useMemo } from 'react';
import { useColorScheme } from 'react-native';

import { darkTheme, lightTheme, type Theme } from '@/constants/theme';
import { ReducedMotionContext, useReducedMotionSetting } from '@/hooks/useReducedMotion';
import { ThemeContext } from '@/hooks/useTheme';

function createNavigationTheme(theme: Theme) {
  const baseTheme = theme.isDark ? DarkTheme : DefaultTheme;
  const { background, border, surface: card, ink: text, accent: primary } = theme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background, border, card, text, primary } };
}

/** Provides the system's colour scheme and motion setting, to the app and to the navigators. */
export function AppTheme({ children }: { children: ReactNode }) {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const isMotionReduced = useReducedMotionSetting();
  return (
    <ThemeContext value={theme}>
      <StatusBar style="auto" />
      <ReducedMotionContext value={isMotionReduced}>
        <ThemeProvider value={navigationTheme}>{children}</ThemeProvider>
      </ReducedMotionContext>
    </ThemeContext>
  );
}

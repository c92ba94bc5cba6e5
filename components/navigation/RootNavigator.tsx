import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { guardStackScreen } from '@/components/storage/SavedDataGuard';
import { StoreGate } from '@/components/storage/StoreGate';
import { getTextStyles } from '@/components/ui/textStyles';
import { ToastHost } from '@/components/ui/ToastHost';
import { FONT_FAMILIES } from '@/constants/typography';
import { useLocale } from '@/hooks/useLocale';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { useTheme } from '@/hooks/useTheme';

import { AppTheme } from './AppTheme';

const FONT_SOURCES = {
  [FONT_FAMILIES.latin.regular]: require('@/assets/fonts/FiraSans-Regular.ttf'),
  [FONT_FAMILIES.latin.bold]: require('@/assets/fonts/FiraSans-SemiBold.ttf'),
  [FONT_FAMILIES.japanese]: require('@/assets/fonts/NotoSansJP-Medium.ttf'),
};

function ScreenStack() {
  const theme = useTheme();
  const { fontFamily } = getTextStyles(useLocale()).heading;
  return (
    <Stack
      screenLayout={guardStackScreen}
      screenOptions={{
        animation: useReducedMotion() ? 'none' : 'default',
        // `Screen` sets the title, and draws a header of its own where the system shows none.
        headerShown: Platform.OS !== 'web',
        title: '',
        headerStyle: { backgroundColor: theme.background },
        headerTitleStyle: { fontFamily },
        headerTintColor: theme.ink,
        headerShadowVisible: false,
        headerBackButtonDisplayMode: 'minimal',
      }}
    >
      <Stack.Screen name="(tabs)" options={{ headerShown: false, title: 'Tabifare' }} />
    </Stack>
  );
}

/** Native text does not lay out again when its font arrives, so it waits. A browser swaps the font in. */
function FontGate({ children }: { children: ReactNode }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  return areFontsLoaded || fontError || Platform.OS === 'web' ? children : null;
}

export function RootNavigator() {
  return (
    <FontGate>
      <AppTheme>
        <ToastHost>
          <StoreGate>
            <ScreenStack />
          </StoreGate>
        </ToastHost>
      </AppTheme>
    </FontGate>
  );
}

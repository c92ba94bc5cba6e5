import { Stack } from 'expo-router';
import { Platform } from 'react-native';

import { guardStackScreen } from '@/components/storage/SavedDataGuard';
import { StoreGate } from '@/components/storage/StoreGate';
import { getTextStyles } from '@/components/ui/textStyles';
import { ToastHost } from '@/components/ui/ToastHost';
import { LocaleContext, useLocale, useLocaleSubscription } from '@/hooks/useLocale';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { useTheme } from '@/hooks/useTheme';

import { AppTheme } from './AppTheme';
import { FontGate } from './FontGate';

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

export function RootNavigator() {
  return (
    <LocaleContext value={useLocaleSubscription()}>
      <FontGate>
        <AppTheme>
          <ToastHost>
            <StoreGate>
              <ScreenStack />
            </StoreGate>
          </ToastHost>
        </AppTheme>
      </FontGate>
    </LocaleContext>
  );
}

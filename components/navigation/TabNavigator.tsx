import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { NativeTabs } from 'expo-router/unstable-native-tabs';
import { Platform } from 'react-native';

import { RIPPLE_COLOR } from '@/constants/theme';
import { IsAboveTabBarContext } from '@/hooks/useBottomInset';
import { useLocale } from '@/hooks/useLocale';
import { useTheme } from '@/hooks/useTheme';

import { usePreloadApp } from './preload';
import { TABS } from './tabs';

/** SF Symbols on iOS, and Material Symbols on Android. */
const TAB_ICONS = {
  index: { sf: 'tram', md: 'train' },
  checker: { sf: 'creditcard', md: 'credit_card' },
  kit: { sf: 'lifepreserver', md: 'support' },
  settings: { sf: 'gearshape', md: 'settings' },
} as const;

/** NativeTabs clears a tab's parameters right after `tabPress`, which would empty the card checker. */
function createTabListeners({ route: { params } }: { route: { params?: object } }) {
  return { tabPress: () => params && queueMicrotask(() => router.setParams({ ...params })) };
}

export function TabNavigator() {
  useLocale();
  const theme = useTheme();
  usePreloadApp();
  return (
    <IsAboveTabBarContext value={Platform.OS === 'android'}>
      <NativeTabs
        screenListeners={createTabListeners}
        backgroundColor={theme.surface}
        tintColor={theme.accent}
        iconColor={theme.inkMuted}
        labelStyle={{ color: theme.inkMuted }}
        indicatorColor={theme.tones.neutral.fill}
        rippleColor={RIPPLE_COLOR}
        labelVisibilityMode="labeled"
        disableTransparentOnScrollEdge
      >
        {TABS.map(({ routeName, label }) => (
          // On iOS `Screen` keeps its content clear of the tab bar. On Android the navigator does.
          <NativeTabs.Trigger key={routeName} name={routeName} disableAutomaticContentInsets={Platform.OS === 'ios'}>
            <NativeTabs.Trigger.Icon {...TAB_ICONS[routeName]} />
            <NativeTabs.Trigger.Label>{t(label)}</NativeTabs.Trigger.Label>
          </NativeTabs.Trigger>
        ))}
      </NativeTabs>
    </IsAboveTabBarContext>
  );
}

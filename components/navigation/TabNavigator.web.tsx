import { Tabs } from 'expo-router/js-tabs';
import type { ViewStyle } from 'react-native';

import { IsAboveTabBarContext } from '@/hooks/useBottomInset';

import { usePreloadApp } from './preload';
import { TabBar } from './TabBar';

// An inactive tab is only covered, which leaves its controls in the Tab order.
const INACTIVE_SCENE_STYLE = { visibility: 'hidden' } as ViewStyle;

export function TabNavigator() {
  usePreloadApp();
  return (
    <IsAboveTabBarContext value>
      <Tabs
        screenOptions={({ navigation }) => ({
          headerShown: false,
          sceneStyle: !navigation.isFocused() && INACTIVE_SCENE_STYLE,
        })}
        tabBar={(props) => <TabBar {...props} />}
      />
    </IsAboveTabBarContext>
  );
}

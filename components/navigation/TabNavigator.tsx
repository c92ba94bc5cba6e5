import { Tabs } from 'expo-router/js-tabs';
import { useEffect } from 'react';
import { Platform } from 'react-native';

import { preloadApp } from './preload';
import { TabBar } from './TabBar';

// In a browser an inactive tab is only covered, which leaves its controls in the Tab order.
const INACTIVE_SCENE_STYLE = Platform.select({ web: { visibility: 'hidden' } });

export function TabNavigator() {
  // The tabs mount with the first screen, whichever link opened the app.
  useEffect(() => {
    void preloadApp();
  }, []);

  return (
    <Tabs
      screenOptions={({ navigation }) => ({
        headerShown: false,
        sceneStyle: !navigation.isFocused() && INACTIVE_SCENE_STYLE,
      })}
      tabBar={(props) => <TabBar {...props} />}
    />
  );
}

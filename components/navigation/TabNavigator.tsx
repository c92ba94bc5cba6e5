import { Tabs } from 'expo-router/js-tabs';
import { useEffect } from 'react';

import { preloadApp } from './preload';
import { TabBar } from './TabBar';

export function TabNavigator() {
  // The tabs mount with the first screen, whichever link opened the app.
  useEffect(() => {
    void preloadApp();
  }, []);

  return <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />} />;
}

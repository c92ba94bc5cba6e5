import { Tabs } from 'expo-router/js-tabs';

import { TabBar } from './TabBar';

export function TabNavigator() {
  return <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />} />;
}

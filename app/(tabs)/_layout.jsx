/** The customer's five tabs. */
import { Tabs } from 'expo-router/js-tabs';

import { CustomerTabBar } from '../../src/components/navigation/CustomerTabBar';
import { TabScene } from '../../src/components/navigation/TabScene';

export default function CustomerTabsLayout() {
  return (
    <Tabs
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      tabBar={(props) => <CustomerTabBar {...props} />}
    >
      <Tabs.Screen name="index" />
      <Tabs.Screen name="catalog" />
      <Tabs.Screen name="cart" />
      <Tabs.Screen name="requests" />
      <Tabs.Screen name="profile" />
    </Tabs>
  );
}

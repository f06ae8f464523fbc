import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { TabRoutes } from '@/src/types/routes';
import { LowStockBanner } from './LowStockBanner';
import { Scene } from './Scene';
import { tabScreens } from './screens';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs() {
  return (
    <Tab.Navigator
      screenLayout={({ route, children }) => (
        <Scene>{route.name === 'Sell' ? <LowStockBanner>{children}</LowStockBanner> : children}</Scene>
      )}
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      {tabScreens.map(([name, getComponent]) => (
        <Tab.Screen key={name} name={name} getComponent={getComponent} />
      ))}
    </Tab.Navigator>
  );
}

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { PlansScreen } from '@/app/plans/PlansScreen';
import { PlotsScreen } from '@/app/plots/list/PlotsScreen';
import { SettingsScreen } from '@/app/settings/SettingsScreen';

import type { TabParams } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

export function TabsScreen(): ReactElement {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Plots" component={PlotsScreen} />
      <Tab.Screen name="Plans" component={PlansScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

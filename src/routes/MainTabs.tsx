import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { RedemptionsScreen } from '../pages/redemptions/RedemptionsScreen';
import { ScannerScreen } from '../pages/scanner/ScannerScreen';
import { SettingsScreen } from '../pages/settings/SettingsScreen';
import type { MainTabParamList } from './paramLists';
import { TabBar } from './TabBar';
import { useSessionSync } from './useSessionSync';

const Tabs = createBottomTabNavigator<MainTabParamList>();

export function MainTabs() {
  useSessionSync();

  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Scanner" component={ScannerScreen} />
      <Tabs.Screen name="Redemptions" component={RedemptionsScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}

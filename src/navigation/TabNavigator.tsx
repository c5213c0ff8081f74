import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import List from 'lucide-react-native/icons/list';
import Settings from 'lucide-react-native/icons/settings';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';

import { TabBar } from '@/components/organisms/TabBar';
import { ProgressScreen } from '@/screens/Progress/ProgressScreen';
import { SettingsScreen } from '@/screens/Settings/SettingsScreen';
import { TimelineScreen } from '@/screens/Timeline/TimelineScreen';
import { TodayScreen } from '@/screens/Today/TodayScreen';

import type { TabParamList } from './routes';

const Tabs = createBottomTabNavigator<TabParamList>();

const TAB_ICONS: Record<keyof TabParamList, LucideIcon> = {
  Progress: ChartPie,
  Settings,
  Timeline: List,
  Today: Sun,
};

function renderTabBar({ navigation, state }: BottomTabBarProps): ReactNode {
  return (
    <TabBar
      activeIndex={state.index}
      tabs={state.routes.map(({ name }) => ({
        icon: TAB_ICONS[name as keyof TabParamList],
        label: name,
        onPress: () => navigation.navigate(name),
      }))}
    />
  );
}

export function TabNavigator(): ReactNode {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={renderTabBar}
    >
      <Tabs.Screen component={TodayScreen} name="Today" />
      <Tabs.Screen component={TimelineScreen} name="Timeline" />
      <Tabs.Screen component={ProgressScreen} name="Progress" />
      <Tabs.Screen component={SettingsScreen} name="Settings" />
    </Tabs.Navigator>
  );
}

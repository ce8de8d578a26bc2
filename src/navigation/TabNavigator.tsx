import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { UndoBar } from '../components/feedback/UndoBar';
import { ListScreen } from '../screens/List/ListScreen';
import { MapScreen } from '../screens/Map/MapScreen';
import { ScheduleListScreen } from '../screens/ScheduleList/ScheduleListScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { DoubleTapGuard } from './DoubleTapGuard';
import type { TabParams } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

function renderTabBar(props: BottomTabBarProps): ReactNode {
  return <TabBar {...props} />;
}

export function TabNavigator(): ReactNode {
  return (
    <>
      <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={renderTabBar}>
        <Tab.Screen name="List" component={ListScreen} />
        <Tab.Screen name="Map" component={MapScreen} />
        <Tab.Screen name="Schedule" component={ScheduleListScreen} />
        <Tab.Screen name="Settings" component={SettingsScreen} />
      </Tab.Navigator>
      <UndoBar />
      <DoubleTapGuard />
    </>
  );
}

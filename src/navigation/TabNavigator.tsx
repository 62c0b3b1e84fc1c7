import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { JournalScreen } from '../screens/journal/JournalScreen';
import { PracticeScreen } from '../screens/practice/PracticeScreen';
import { SeasonsScreen } from '../screens/seasons/SeasonsScreen';
import { TodayScreen } from '../screens/today/TodayScreen';
import type { TabParamList } from '../types/routes';
import { FloatingTabBar } from './FloatingTabBar';

const Tabs = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <FloatingTabBar {...props} />;
}

export function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Today" component={TodayScreen} />
      <Tabs.Screen name="Practice" component={PracticeScreen} />
      <Tabs.Screen name="Seasons" component={SeasonsScreen} />
      <Tabs.Screen name="Journal" component={JournalScreen} />
    </Tabs.Navigator>
  );
}

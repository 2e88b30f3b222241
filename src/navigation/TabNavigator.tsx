import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import type { TabParams } from '../models/routes/RootStackParams';
import { ReaderTabScreen } from '../screens/bible/ReaderTabScreen';
import { JourneyScreen } from '../screens/journey/JourneyScreen';
import { NoteListScreen } from '../screens/notes/NoteListScreen';
import { PrayerListScreen } from '../screens/prayer/PrayerListScreen';
import { TodayScreen } from '../screens/today/TodayScreen';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="Today" component={TodayScreen} />
      <Tabs.Screen name="Notes" component={NoteListScreen} />
      <Tabs.Screen name="Bible" component={ReaderTabScreen} />
      <Tabs.Screen name="Prayer" component={PrayerListScreen} />
      <Tabs.Screen name="Journey" component={JourneyScreen} />
    </Tabs.Navigator>
  );
}

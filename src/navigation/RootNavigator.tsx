import type { ReactElement } from 'react';

import { bibleScreens } from './bibleScreens';
import { groupScreens } from './groupScreens';
import { importScreens } from './importScreens';
import { journeyScreens } from './journeyScreens';
import { noteScreens } from './noteScreens';
import { planScreens } from './planScreens';
import { prayerScreens } from './prayerScreens';
import { searchScreens } from './searchScreens';
import { settingsScreens } from './settingsScreens';
import { studyScreens } from './studyScreens';
import { wordScreens } from './wordScreens';
import { RootStack } from './RootStack';
import { TabNavigator } from './TabNavigator';

export function RootNavigator(): ReactElement {
  return (
    <RootStack.Navigator screenOptions={{ headerShown: false }}>
      <RootStack.Screen name="Tabs" component={TabNavigator} />
      {noteScreens}
      {importScreens}
      {bibleScreens}
      {wordScreens}
      {prayerScreens}
      {planScreens}
      {studyScreens}
      {groupScreens}
      {searchScreens}
      {journeyScreens}
      {settingsScreens}
    </RootStack.Navigator>
  );
}

import type { ReactElement } from 'react';

import { useSettingsStore } from '../stores/settingsStore';
import { bibleScreens } from './bibleScreens';
import { groupScreens } from './groupScreens';
import { importScreens } from './importScreens';
import { journeyScreens } from './journeyScreens';
import { noteScreens } from './noteScreens';
import { onboardingScreens } from './onboardingScreens';
import { planScreens } from './planScreens';
import { prayerScreens } from './prayerScreens';
import { searchScreens } from './searchScreens';
import { settingsScreens } from './settingsScreens';
import { studyScreens } from './studyScreens';
import { wordScreens } from './wordScreens';
import { RootStack } from './RootStack';
import { TabNavigator } from './TabNavigator';

export function RootNavigator(): ReactElement {
  const hasCompletedOnboarding = useSettingsStore((settings) => settings.hasCompletedOnboarding);
  // The other screens exist during the first run too, so that Restore and a group's link can open above it.
  return (
    <RootStack.Navigator screenOptions={{ headerShown: false }}>
      {hasCompletedOnboarding ? <RootStack.Screen name="Tabs" component={TabNavigator} /> : onboardingScreens}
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

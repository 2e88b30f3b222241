import { ArchivedPrayersScreen } from '../screens/prayer/ArchivedPrayersScreen';
import { PrayerAnswerScreen } from '../screens/prayer/PrayerAnswerScreen';
import { PrayerDetailScreen } from '../screens/prayer/PrayerDetailScreen';
import { PrayerEditorScreen } from '../screens/prayer/PrayerEditorScreen';
import { PrayThroughScreen } from '../screens/prayer/PrayThroughScreen';
import { RemindersScreen } from '../screens/reminders/RemindersScreen';
import { RootStack } from './RootStack';

export const prayerScreens = (
  <RootStack.Group>
    <RootStack.Screen name="PrayerEditor" component={PrayerEditorScreen} />
    <RootStack.Screen name="PrayerDetail" component={PrayerDetailScreen} />
    <RootStack.Screen name="PrayerAnswer" component={PrayerAnswerScreen} />
    <RootStack.Screen name="PrayThrough" component={PrayThroughScreen} />
    <RootStack.Screen name="ArchivedPrayers" component={ArchivedPrayersScreen} />
    <RootStack.Screen name="Reminders" component={RemindersScreen} />
  </RootStack.Group>
);

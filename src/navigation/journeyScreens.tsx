import { AnsweredPrayersScreen } from '../screens/journey/AnsweredPrayersScreen';
import { LessonsScreen } from '../screens/journey/LessonsScreen';
import { YearReviewScreen } from '../screens/journey/review/YearReviewScreen';
import { RootStack } from './RootStack';

export const journeyScreens = (
  <RootStack.Group>
    <RootStack.Screen name="AnsweredPrayers" component={AnsweredPrayersScreen} />
    <RootStack.Screen name="Lessons" component={LessonsScreen} />
    <RootStack.Screen name="YearReview" component={YearReviewScreen} />
  </RootStack.Group>
);

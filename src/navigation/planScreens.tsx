import { PlanDetailScreen } from '../screens/plans/PlanDetailScreen';
import { PlanListScreen } from '../screens/plans/PlanListScreen';
import { PlanOptionsScreen } from '../screens/plans/PlanOptionsScreen';
import { PlanReadingScreen } from '../screens/plans/PlanReadingScreen';
import { RootStack } from './RootStack';

export const planScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Plans" component={PlanListScreen} />
    <RootStack.Screen name="PlanDetail" component={PlanDetailScreen} />
    <RootStack.Screen name="PlanOptions" component={PlanOptionsScreen} />
    {/* The full-screen back gesture of iOS 26 would capture the swipe to the previous passage. */}
    <RootStack.Screen
      name="PlanReading"
      component={PlanReadingScreen}
      options={{ fullScreenGestureEnabled: false }}
    />
  </RootStack.Group>
);

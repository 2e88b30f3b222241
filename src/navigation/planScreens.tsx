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
    <RootStack.Screen name="PlanReading" component={PlanReadingScreen} />
  </RootStack.Group>
);

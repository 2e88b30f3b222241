import { LockSetupScreen } from '../screens/onboarding/LockSetupScreen';
import { NotificationSetupScreen } from '../screens/onboarding/NotificationSetupScreen';
import { WelcomeScreen } from '../screens/onboarding/WelcomeScreen';
import { RootStack } from './RootStack';

export const onboardingScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Welcome" component={WelcomeScreen} />
    <RootStack.Screen name="LockSetup" component={LockSetupScreen} />
    <RootStack.Screen name="NotificationSetup" component={NotificationSetupScreen} />
  </RootStack.Group>
);

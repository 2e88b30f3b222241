import { RootStack } from './RootStack';

export const onboardingScreens = <RootStack.Group>{null}</RootStack.Group>;

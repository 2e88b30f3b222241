import { RootStack } from './RootStack';

export const journeyScreens = <RootStack.Group>{null}</RootStack.Group>;

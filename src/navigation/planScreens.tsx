import { RootStack } from './RootStack';

export const planScreens = <RootStack.Group>{null}</RootStack.Group>;

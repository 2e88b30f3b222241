import { RootStack } from './RootStack';

export const importScreens = <RootStack.Group>{null}</RootStack.Group>;

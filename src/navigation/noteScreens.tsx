import { RootStack } from './RootStack';

export const noteScreens = <RootStack.Group>{null}</RootStack.Group>;

import { RootStack } from './RootStack';

export const searchScreens = <RootStack.Group>{null}</RootStack.Group>;

import { RootStack } from './RootStack';

export const wordScreens = <RootStack.Group>{null}</RootStack.Group>;

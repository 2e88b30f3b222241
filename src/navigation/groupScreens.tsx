import { RootStack } from './RootStack';

export const groupScreens = <RootStack.Group>{null}</RootStack.Group>;

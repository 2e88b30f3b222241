import { RootStack } from './RootStack';

export const settingsScreens = <RootStack.Group>{null}</RootStack.Group>;

import { RootStack } from './RootStack';

export const bibleScreens = <RootStack.Group>{null}</RootStack.Group>;

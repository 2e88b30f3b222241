import { RootStack } from './RootStack';

export const studyScreens = <RootStack.Group>{null}</RootStack.Group>;

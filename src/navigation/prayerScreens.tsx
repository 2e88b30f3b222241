import { RootStack } from './RootStack';

export const prayerScreens = <RootStack.Group>{null}</RootStack.Group>;

import { JournalSearchScreen } from '../screens/search/JournalSearchScreen';
import { RootStack } from './RootStack';

export const searchScreens = (
  <RootStack.Group>
    <RootStack.Screen name="JournalSearch" component={JournalSearchScreen} />
  </RootStack.Group>
);

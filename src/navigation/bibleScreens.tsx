import { VerseSearchScreen } from '../screens/bible/VerseSearchScreen';
import { HighlightListScreen } from '../screens/bible/HighlightListScreen';
import { ReaderScreen } from '../screens/bible/ReaderScreen';
import { RootStack } from './RootStack';

export const bibleScreens = (
  <RootStack.Group>
    {/* A full-screen back gesture, the default from iOS 26, would take the swipe to the previous chapter. */}
    <RootStack.Screen name="Reader" component={ReaderScreen} options={{ fullScreenGestureEnabled: false }} />
    <RootStack.Screen name="VerseSearch" component={VerseSearchScreen} />
    <RootStack.Screen name="Highlights" component={HighlightListScreen} />
  </RootStack.Group>
);

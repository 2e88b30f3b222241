import { DictionaryEntryScreen } from '../screens/dictionary/DictionaryEntryScreen';
import { DictionaryScreen } from '../screens/dictionary/DictionaryScreen';
import { WordEntryScreen } from '../screens/words/WordEntryScreen';
import { WordOccurrencesScreen } from '../screens/words/WordOccurrencesScreen';
import { RootStack } from './RootStack';

export const wordScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Dictionary" component={DictionaryScreen} />
    <RootStack.Screen name="DictionaryEntry" component={DictionaryEntryScreen} />
    <RootStack.Screen name="WordEntry" component={WordEntryScreen} />
    <RootStack.Screen name="WordOccurrences" component={WordOccurrencesScreen} />
  </RootStack.Group>
);

import { NoteImportScreen } from '../screens/notes/NoteImportScreen';
import { RootStack } from './RootStack';

export const importScreens = (
  <RootStack.Group>
    <RootStack.Screen name="NoteImport" component={NoteImportScreen} />
  </RootStack.Group>
);

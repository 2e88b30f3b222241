import { DeletedItemsScreen } from '../screens/trash/DeletedItemsScreen';
import { NoteDetailScreen } from '../screens/notes/NoteDetailScreen';
import { NoteEditorScreen } from '../screens/notes/NoteEditorScreen';
import { SeriesDetailScreen } from '../screens/notes/SeriesDetailScreen';
import { SeriesListScreen } from '../screens/notes/SeriesListScreen';
import { SeriesNotePickerScreen } from '../screens/notes/SeriesNotePickerScreen';
import { RootStack } from './RootStack';

// getId lets navigation return to a note's open editor: a second one could overwrite its draft.
export const noteScreens = (
  <RootStack.Group>
    <RootStack.Screen name="NoteEditor" component={NoteEditorScreen} getId={({ params }) => params?.noteId} />
    <RootStack.Screen name="NoteDetail" component={NoteDetailScreen} getId={({ params }) => params.noteId} />
    <RootStack.Screen name="SeriesList" component={SeriesListScreen} />
    <RootStack.Screen name="SeriesDetail" component={SeriesDetailScreen} />
    <RootStack.Screen name="SeriesNotePicker" component={SeriesNotePickerScreen} />
    <RootStack.Screen name="DeletedItems" component={DeletedItemsScreen} />
  </RootStack.Group>
);

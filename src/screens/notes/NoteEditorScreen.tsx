import { useEffect, useState, type ReactElement } from 'react';

import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { createEmptyContent } from '../../domain/notes/noteContent';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useEditableNote } from '../../hooks/useNote';
import { useNoteEditor } from '../../hooks/useNoteEditor';
import { useServices } from '../../hooks/useServices';
import type { EditableNote } from '../../models/Note';
import type { ScreenProps } from '../../models/routes/RootStackParams';
import { DeletedNoteNotice } from './DeletedNoteNotice';
import { TypedNoteEditor } from './editor/TypedNoteEditor';
import { HandwrittenNoteEditor } from './handwriting/HandwrittenNoteEditor';

interface LoadedEditorProps {
  params: ScreenProps<'NoteEditor'>['route']['params'];
  noteId: string;
  editableNote: EditableNote;
}

function LoadedEditor({ params, noteId, editableNote }: LoadedEditorProps): ReactElement {
  const { kind = 'typed', refs = [], folderId = null } = params ?? {};
  const editor = useNoteEditor(noteId, editableNote, {
    ...createEmptyContent(useCurrentDate()),
    kind,
    refs,
    folderId,
  });
  // Text typed into a trashed note would be hidden with it, and purged.
  if (editor.isDeleted) {
    return (
      <Screen background="surface" header={<ScreenHeader />}>
        <DeletedNoteNotice />
      </Screen>
    );
  }
  return editor.content.kind === 'typed' ? (
    <TypedNoteEditor editor={editor} />
  ) : (
    <HandwrittenNoteEditor editor={editor} />
  );
}

export function NoteEditorScreen({ navigation, route }: ScreenProps<'NoteEditor'>): ReactElement {
  const { randomSource } = useServices();
  const [noteId] = useState(() => route.params?.noteId ?? randomSource.createId());
  const noteQuery = useEditableNote(noteId, route.key);

  // The reader finds its way back to a new note's editor by this param.
  useEffect(() => navigation.setParams({ noteId }), [navigation, noteId]);

  if (noteQuery.data)
    return <LoadedEditor params={route.params} noteId={noteId} editableNote={noteQuery.data} />;
  return (
    <Screen background="surface" header={<ScreenHeader />}>
      <QueryView query={noteQuery} layout="text">
        {() => null}
      </QueryView>
    </Screen>
  );
}

import { useState, type ReactElement } from 'react';

import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { HeaderButton, ScreenHeader } from '../../components/ScreenHeader';
import { useNote } from '../../hooks/useNote';
import type { ScreenProps } from '../../models/routes/RootStackParams';
import { DeletedNoteNotice } from './DeletedNoteNotice';
import { NoteMenu } from './detail/NoteMenu';
import { NoteReadingView } from './detail/NoteReadingView';
import { ShareNoteButton } from './detail/ShareNoteButton';
import { SuggestionPrompt } from './detail/SuggestionPrompt';

export function NoteDetailScreen({ navigation, route }: ScreenProps<'NoteDetail'>): ReactElement {
  const { noteId, isJustSaved } = route.params;
  const noteQuery = useNote(noteId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const openEditor = (): void => navigation.navigate('NoteEditor', { noteId }, { pop: true });

  const actions = noteQuery.data && (
    <>
      <ShareNoteButton note={noteQuery.data} />
      <HeaderButton icon="edit-2" label="Edit" onPress={openEditor} />
      <HeaderButton icon="more-vertical" label="More" onPress={() => setIsMenuOpen(true)} />
      <NoteMenu note={noteQuery.data} isOpen={isMenuOpen} onClose={() => setIsMenuOpen(false)} />
    </>
  );

  return (
    <Screen background="surface" header={<ScreenHeader actions={actions} />}>
      <QueryView query={noteQuery} layout="text">
        {(note) => (note ? <NoteReadingView note={note} onEdit={openEditor} /> : <DeletedNoteNotice />)}
      </QueryView>
      {isJustSaved && (
        <SuggestionPrompt noteId={noteId} onDone={() => navigation.setParams({ isJustSaved: false })} />
      )}
    </Screen>
  );
}

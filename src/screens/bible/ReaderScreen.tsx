import { useEffect, type ReactElement } from 'react';

import { ScriptureReader } from '../../components/bible/ScriptureReader';
import { formatReferences } from '../../domain/references/formatReferences';
import { useReaderHistory } from '../../hooks/useReaderHistory';
import type { Passage } from '../../models/BibleVerse';
import type { ScreenProps } from '../../models/routes/RootStackParams';

/** The reader over another screen. It leaves the Bible tab's position unchanged. */
export function ReaderScreen({ navigation, route }: ScreenProps<'Reader'>): ReactElement {
  const { refs, sourceNoteId } = route.params;
  const { recordPassage } = useReaderHistory();

  useEffect(() => {
    if (refs[0]) recordPassage(refs[0]);
  }, [recordPassage, refs]);

  function insertIntoSourceNote(passage: Passage): void {
    const params = { noteId: sourceNoteId, insertedRefs: passage.refs };
    // popTo alone could reach the editor of another note, further down the stack.
    const isEditorBeneath = navigation.getState().routes.at(-2)?.name === 'NoteEditor';
    if (isEditorBeneath) navigation.popTo('NoteEditor', params, { merge: true });
    else navigation.replace('NoteEditor', params);
  }

  return (
    <ScriptureReader
      key={formatReferences(refs)}
      leading="back"
      initialRefs={refs}
      onInsertPassage={sourceNoteId === undefined ? undefined : insertIntoSourceNote}
    />
  );
}

import { CommonActions } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';

import { ScriptureReader } from '../../components/bible/ScriptureReader';
import { formatReferences } from '../../domain/references/formatReferences';
import { useReaderHistory } from '../../hooks/useReaderHistory';
import type { Passage } from '../../models/BibleVerse';
import type { ScreenProps } from '../../models/routes/RootStackParams';
import { findSourceNote } from './findSourceNote';

/** The reader over another screen. It leaves the Bible tab's position unchanged. */
export function ReaderScreen({ navigation, route }: ScreenProps<'Reader'>): ReactElement {
  const { refs } = route.params;
  // The screens beneath this one do not change while it is mounted.
  const [routes] = useState(() => navigation.getState().routes);
  const sourceNote = findSourceNote(routes);
  const { recordPassage } = useReaderHistory();

  useEffect(() => {
    if (refs[0]) recordPassage(refs[0]);
  }, [recordPassage, refs]);

  function insertIntoSourceNote({ refs: insertedRefs }: Passage): void {
    if (!sourceNote) return;
    const { routeIndex, noteId } = sourceNote;
    if (routes[routeIndex]?.name === 'NoteEditor') {
      navigation.popTo('NoteEditor', { insertedRefs }, { merge: true });
    } else {
      // The editor replaces every lookup screen, so that Back returns to the note.
      navigation.dispatch((state) =>
        CommonActions.reset({
          ...state,
          index: routeIndex + 1,
          routes: [
            ...state.routes.slice(0, routeIndex + 1),
            { name: 'NoteEditor', params: { noteId, insertedRefs } },
          ],
        }),
      );
    }
  }

  return (
    <ScriptureReader
      key={formatReferences(refs)}
      leading="back"
      initialRefs={refs}
      onInsertPassage={sourceNote ? insertIntoSourceNote : undefined}
    />
  );
}

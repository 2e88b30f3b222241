import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { Lesson } from '../../models/Journey';

/** Returns the function that opens a lesson's note or reflection. */
export function useOpenLesson(): (lesson: Lesson) => void {
  const navigation = useAppNavigation();
  return ({ kind, id }) =>
    kind === 'note'
      ? navigation.navigate('NoteDetail', { noteId: id })
      : navigation.navigate('Reflection', { sessionId: id });
}

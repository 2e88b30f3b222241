import type { RootStackParams } from '../../models/routes/RootStackParams';

interface StackRoute {
  name: keyof RootStackParams;
  params?: object;
}

interface SourceNote {
  /** The index of the note's screen in the stack. */
  routeIndex: number;
  /** Absent when the lookup began in the editor's own reader pane. */
  noteId?: string;
}

/** The screens that a user passes through while looking for a verse. */
const LOOKUP_ROUTE_NAMES: readonly StackRoute['name'][] = [
  'Reader',
  'VerseSearch',
  'WordEntry',
  'WordOccurrences',
  'Dictionary',
  'DictionaryEntry',
];

/** The note from which the lookup screens at the top of `routes` were opened. */
export function findSourceNote(routes: readonly StackRoute[]): SourceNote | null {
  const routeIndex = routes.map(({ name }) => LOOKUP_ROUTE_NAMES.includes(name)).lastIndexOf(false);
  const firstParams = routes[routeIndex + 1]?.params as Partial<RootStackParams['Reader']> | undefined;
  const noteId = firstParams?.sourceNoteId;
  return noteId !== undefined || routes[routeIndex]?.name === 'NoteEditor' ? { routeIndex, noteId } : null;
}

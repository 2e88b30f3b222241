import { useEffect, type ReactElement } from 'react';

import { useNoteSuggestions } from '../../../hooks/useNoteSuggestions';
import { SuggestionSheet } from './SuggestionSheet';

/** Looks for suggestions after a Save. Calls `onDone` when there are none, or once they are answered. */
export function SuggestionPrompt({
  noteId,
  onDone,
}: {
  noteId: string;
  onDone(): void;
}): ReactElement | null {
  const { data: suggestions, isPending } = useNoteSuggestions(noteId);
  const hasSuggestions = Boolean(suggestions?.series ?? suggestions?.folder);

  useEffect(() => {
    if (!isPending && !hasSuggestions) onDone();
  }, [isPending, hasSuggestions, onDone]);

  return suggestions && hasSuggestions ? (
    <SuggestionSheet noteId={noteId} suggestions={suggestions} onDone={onDone} />
  ) : null;
}

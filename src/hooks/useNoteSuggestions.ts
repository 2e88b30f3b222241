import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { createSuggestionRepository } from '../database/notes/createSuggestionRepository';
import type { NoteSuggestions, SuggestionKind } from '../models/NoteSuggestions';
import { useRepository } from './useRepository';

/** Read once per Save, so that the sheet stays the same while the user answers it. */
export function useNoteSuggestions(noteId: string): UseQueryResult<NoteSuggestions> {
  const repository = useRepository(createSuggestionRepository);
  return useQuery({
    queryKey: ['notes', 'suggestions', noteId],
    queryFn: () => repository.getSuggestions(noteId),
    gcTime: 0,
  });
}

export function useDeclineSuggestions(noteId: string): UseMutationResult<void, Error, SuggestionKind[]> {
  const repository = useRepository(createSuggestionRepository);
  return useMutation({ mutationFn: (kinds) => repository.declineSuggestions(noteId, kinds) });
}

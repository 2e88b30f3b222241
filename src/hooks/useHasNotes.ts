import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { createTodayRepository } from '../database/today/createTodayRepository';
import { useRepository } from './useRepository';

export function useHasNotes(): UseQueryResult<boolean> {
  const { hasNotes } = useRepository(createTodayRepository);
  return useQuery({ queryKey: ['hasNotes'], queryFn: hasNotes, meta: { reads: ['notes'] } });
}

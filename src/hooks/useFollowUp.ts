import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { createFollowUpRepository } from '../database/followUps/createFollowUpRepository';
import type { CalendarDate } from '../models/dates';
import type { FollowUp, FollowUpDismissal, FollowUpKey } from '../models/FollowUp';
import { useRepository } from './useRepository';

export function useFollowUp(currentDate: CalendarDate): UseQueryResult<FollowUp | null> {
  const followUps = useRepository(createFollowUpRepository);
  return useQuery({
    queryKey: ['followUp', currentDate],
    queryFn: followUps.getDailyFollowUp,
    meta: { reads: ['followUps', 'notes', 'prayers', 'study'] },
  });
}

export function useRecordFollowUpOpened(): UseMutationResult<void, Error, FollowUpKey> {
  return useMutation({ mutationFn: useRepository(createFollowUpRepository).recordOpened });
}

export function useSetFollowUpDismissal(): UseMutationResult<
  void,
  Error,
  { key: FollowUpKey; dismissal: FollowUpDismissal | null }
> {
  const followUps = useRepository(createFollowUpRepository);
  return useMutation({
    mutationFn: ({ key, dismissal }) => followUps.setDismissal(key, dismissal),
    meta: { writes: ['followUps'] },
  });
}

import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { createFollowUpRepository } from '../database/followUps/createFollowUpRepository';
import type { CalendarDate } from '../models/dates';
import type { FollowUp, FollowUpDismissal, FollowUpKey } from '../models/FollowUp';
import { showSnackbar } from '../stores/snackbarStore';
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

interface DismissalChange {
  key: FollowUpKey;
  /** Null undoes a dismissal. */
  dismissal: FollowUpDismissal | null;
}

const DISMISSAL_MESSAGES: Record<FollowUpDismissal, string> = {
  snoozed: 'Set aside for two weeks',
  muted: 'You won’t be asked about this again',
};

/** Offers Undo from the mutation itself, since a dismissal unmounts the card that requested it. */
export function useSetFollowUpDismissal(): UseMutationResult<void, Error, DismissalChange> {
  const followUps = useRepository(createFollowUpRepository);
  const options = {
    mutationFn: ({ key, dismissal }: DismissalChange) => followUps.setDismissal(key, dismissal),
    meta: { writes: ['followUps'] as const },
  };
  const { mutate: undoDismissal } = useMutation(options);
  return useMutation({
    ...options,
    onSuccess(_result, { key, dismissal }) {
      if (!dismissal) return;
      const action = { label: 'Undo', onPress: () => undoDismissal({ key, dismissal: null }) };
      showSnackbar({ message: DISMISSAL_MESSAGES[dismissal], action });
    },
  });
}

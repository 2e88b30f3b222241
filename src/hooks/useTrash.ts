import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { createTrashRepository } from '../database/trash/createTrashRepository';
import type { TrashedItem, TrashKey } from '../models/TrashedItem';
import { hideSnackbar, showSnackbar } from '../stores/snackbarStore';
import { useCurrentDate } from './useCurrentDate';
import { useRepository } from './useRepository';

const RESOURCES = ['notes', 'prayers'] as const;
// Trashing a prayer also ends its reminders.
const MUTATION_META = { writes: [...RESOURCES, 'reminders'] } as const;

export function useTrashedItems(): UseQueryResult<TrashedItem[]> {
  const repository = useRepository(createTrashRepository);
  return useQuery({ queryKey: ['trash'], meta: { reads: RESOURCES }, queryFn: () => repository.listItems() });
}

export function useRestoreItem(onRestored?: () => void): UseMutationResult<void, Error, TrashKey> {
  const repository = useRepository(createTrashRepository);
  return useMutation({
    mutationFn: (item) => repository.restoreItem(item),
    meta: MUTATION_META,
    onSuccess: onRestored,
  });
}

/** Moves a note or prayer to the trash, and offers Undo. `onRestored` runs even after the caller unmounts. */
export function useTrashItem(onRestored?: () => void): UseMutationResult<void, Error, TrashKey> {
  const repository = useRepository(createTrashRepository);
  const { mutate: restoreItem } = useRestoreItem(onRestored);
  return useMutation({
    mutationFn: (item) => repository.trashItem(item),
    meta: MUTATION_META,
    onSuccess: (_result, item) =>
      showSnackbar({
        message: `${item.kind === 'note' ? 'Note' : 'Prayer'} moved to the trash`,
        action: { label: 'Undo', onPress: () => restoreItem(item) },
      }),
  });
}

export function useDeleteItems(): UseMutationResult<void, Error, TrashKey[]> {
  const repository = useRepository(createTrashRepository);
  return useMutation({
    mutationFn: (items) => repository.deleteItems(items),
    meta: MUTATION_META,
    // An Undo that is still showing could no longer restore its item.
    onSuccess: hideSnackbar,
  });
}

/** Deletes expired items at launch and on each new day. */
export function useTrashPurge(): void {
  const repository = useRepository(createTrashRepository);
  const currentDate = useCurrentDate();
  const { mutate: purgeItems } = useMutation({
    mutationFn: () => repository.purgeExpiredItems(),
    meta: { errorMessage: 'Old items in the trash couldn’t be cleared. Sheaf will try again later.' },
  });
  useEffect(() => purgeItems(), [purgeItems, currentDate]);
}

import {
  useInfiniteQuery,
  useQuery,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  createNoteListRepository,
  type NoteCursor,
  type NotePage,
} from '../database/notes/createNoteListRepository';
import type { NoteSummary, RecentNoteValues } from '../models/Note';
import { useRepository } from './useRepository';

function useNotePages(
  queryKey: QueryKey,
  listPage: (cursor: NoteCursor | null) => Promise<NotePage>,
): UseInfiniteQueryResult<NoteSummary[]> {
  return useInfiniteQuery({
    queryKey,
    meta: { reads: ['notes'] },
    initialPageParam: null as NoteCursor | null,
    queryFn: ({ pageParam }) => listPage(pageParam),
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.notes),
  });
}

export function useNoteList(folderId: string | null): UseInfiniteQueryResult<NoteSummary[]> {
  const repository = useRepository(createNoteListRepository);
  return useNotePages(['notes', 'list', folderId], (cursor) => repository.listNotes(folderId, cursor));
}

export function useUngroupedNotes(): UseInfiniteQueryResult<NoteSummary[]> {
  const repository = useRepository(createNoteListRepository);
  return useNotePages(['notes', 'ungrouped'], (cursor) => repository.listUngroupedNotes(cursor));
}

export function useRecentNoteValues(): UseQueryResult<RecentNoteValues> {
  const repository = useRepository(createNoteListRepository);
  return useQuery({
    queryKey: ['notes', 'recentValues'],
    meta: { reads: ['notes'] },
    queryFn: () => repository.getRecentValues(),
  });
}

import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { createStudyRepository } from '../database/study/createStudyRepository';
import { isSessionActive, type StudyEvent } from '../domain/study/studyStateMachine';
import type { StudyOptions, StudySession, StudyStatus } from '../models/StudySession';
import { invalidateResources } from '../services/queryCache';
import { createStudyService, type StudyService } from '../services/createStudyService';
import { useRepository } from './useRepository';
import { useServices } from './useServices';

const STATUS_KEY = ['study', 'status'];
const PAGE_SIZE = 30;
const READS_STUDY = { reads: ['study'] } as const;

function useStudyService(): StudyService {
  return createStudyService(useRepository(createStudyRepository), useServices().appBlocker);
}

/** Every fetch also reconciles the app blocker with the stored session. */
export function useStudyStatus(): UseQueryResult<StudyStatus> {
  const { reconcileStatus } = useStudyService();
  return useQuery({ queryKey: STATUS_KEY, queryFn: reconcileStatus, meta: READS_STUDY });
}

export function useActiveStudySession(): UseQueryResult<StudySession | null> {
  const { reconcileStatus } = useStudyService();
  return useQuery({
    queryKey: STATUS_KEY,
    queryFn: reconcileStatus,
    select: (status) => status.activeSession,
    meta: READS_STUDY,
  });
}

export function useStudySession(sessionId: string): UseQueryResult<StudySession | null> {
  const repository = useRepository(createStudyRepository);
  return useQuery({
    queryKey: ['study', 'session', sessionId],
    queryFn: () => repository.getSession(sessionId),
    meta: READS_STUDY,
  });
}

export function useLatestStudySession(): UseQueryResult<StudySession | null> {
  const { getLatestSession } = useRepository(createStudyRepository);
  return useQuery({ queryKey: ['study', 'latest'], queryFn: getLatestSession, meta: READS_STUDY });
}

export function usePastStudySessions(): UseInfiniteQueryResult<StudySession[]> {
  const repository = useRepository(createStudyRepository);
  return useInfiniteQuery({
    queryKey: ['study', 'past'],
    queryFn: ({ pageParam }) => repository.listPastSessions({ limit: PAGE_SIZE, offset: pageParam }),
    initialPageParam: 0,
    getNextPageParam: (page, _pages, offset) => (page.length === PAGE_SIZE ? offset + PAGE_SIZE : null),
    select: ({ pages }) => pages.flat(),
    meta: READS_STUDY,
  });
}

export function useStartStudySession(): UseMutationResult<StudyStatus, Error, StudyOptions> {
  const { startSession } = useStudyService();
  return useMutation({
    mutationFn: startSession,
    meta: { writes: ['study'], errorMessage: 'Your study couldn’t be started. Please try again.' },
  });
}

export function useApplyStudyEvent(sessionId: string): UseMutationResult<StudyStatus, Error, StudyEvent> {
  const service = useStudyService();
  return useMutation({
    mutationFn: (event) => service.applyEvent(sessionId, event),
    meta: { writes: ['study'] },
  });
}

/** Returns the write for a draft autosaver. It leaves the blocker alone, since it runs as the user types. */
export function useWriteReflectionText(sessionId: string): (event: StudyEvent) => Promise<void> {
  const repository = useRepository(createStudyRepository);
  const queryClient = useQueryClient();
  return async (event) => {
    const session = await repository.applyEvent(sessionId, event);
    if (!isSessionActive(session) || session.reflection !== '')
      return invalidateResources(queryClient, ['study']);
    queryClient.setQueryData<StudyStatus>(
      STATUS_KEY,
      (status) => status && { ...status, activeSession: session },
    );
  };
}

export function useDeleteStudySession(): UseMutationResult<void, Error, string> {
  const { deleteSession } = useRepository(createStudyRepository);
  return useMutation({ mutationFn: deleteSession, meta: { writes: ['study'] } });
}

import {
  keepPreviousData,
  useMutation,
  useQuery,
  useQueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import {
  createGroupDayRepository,
  type GroupDayRepository,
} from '../database/groups/createGroupDayRepository';
import type { Timestamp } from '../models/dates';
import type { Group, GroupDayActivity, GroupDayKey, GroupThread } from '../models/Group';
import { useGroupService } from './useGroupService';
import { useIsScreenInForeground } from './useIsScreenInForeground';
import { useRepository } from './useRepository';
import { useServices } from './useServices';

const meta = { reads: ['groups'] } as const;

/** False in a build without a group server. */
export function useAreGroupsAvailable(): boolean {
  return useServices().apiBaseUrl !== null;
}

export function useGroupList(): UseQueryResult<Group[]> {
  const groups = useGroupService();
  return useQuery({ queryKey: ['groups', 'list'], queryFn: () => groups.listGroups(), meta });
}

export function useGroupOverview(
  groupId: string,
): UseQueryResult<{ group: Group; activity: GroupDayActivity[] } | null> {
  const groups = useGroupService();
  return useQuery({
    queryKey: ['groups', 'overview', groupId],
    queryFn: () => groups.findOverview(groupId),
    meta,
  });
}

export function useGroupThread(
  { groupId, dayIndex }: GroupDayKey,
  postLimit: number,
): UseQueryResult<{ group: Group; thread: GroupThread } | null> {
  const groups = useGroupService();
  return useQuery({
    queryKey: ['groups', 'thread', groupId, dayIndex, postLimit],
    queryFn: () => groups.findThread({ groupId, dayIndex }, postLimit),
    placeholderData: keepPreviousData,
    meta,
  });
}

function getDraftOptions(
  days: GroupDayRepository,
  { groupId, dayIndex }: GroupDayKey,
): UseQueryOptions<string> {
  return {
    queryKey: ['groups', 'draft', groupId, dayIndex],
    queryFn: () => days.getDraft({ groupId, dayIndex }),
    gcTime: 0,
    meta: { reads: [] },
  };
}

/** The composer's stored text. */
export function useGroupDraft(day: GroupDayKey): UseQueryResult<string> {
  return useQuery(getDraftOptions(useRepository(createGroupDayRepository), day));
}

export function useHasGroupDraft(day: GroupDayKey): boolean {
  const options = getDraftOptions(useRepository(createGroupDayRepository), day);
  return useQuery({ ...options, select: (text) => text !== '' }).data === true;
}

export function useSaveGroupDraft(day: GroupDayKey): (text: string) => Promise<void> {
  const days = useRepository(createGroupDayRepository);
  const queryClient = useQueryClient();
  return async (text) => {
    await days.saveDraft(day, text);
    queryClient.setQueriesData({ queryKey: getDraftOptions(days, day).queryKey }, text);
  };
}

/** Records the day's posts as seen while its screen is in the foreground. */
export function useMarkPostsSeen(day: GroupDayKey, { posts }: GroupThread): void {
  const days = useRepository(createGroupDayRepository);
  const isInForeground = useIsScreenInForeground();
  const { mutate: markSeen } = useMutation({
    mutationFn: (lastSeenAt: Timestamp) => days.markSeen(day, lastSeenAt),
    meta: { writes: ['groups'] },
  });
  const newestPostTime = posts.filter(({ delivery }) => delivery.status === 'confirmed').at(-1)?.createdAt;

  useEffect(() => {
    if (isInForeground && newestPostTime) markSeen(newestPostTime);
  }, [isInForeground, markSeen, newestPostTime]);
}

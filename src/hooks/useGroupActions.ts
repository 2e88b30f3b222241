import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { GroupDayKey } from '../models/Group';
import type { GroupService } from '../services/groups/createGroupService';
import { useGroupService } from './useGroupService';

/** A mutation that succeeds once its change is stored on this device. */
export function useGroupMutation<Variables = void, Result = void>(
  mutate: (groupService: GroupService, variables: Variables) => Promise<Result>,
): UseMutationResult<Result, Error, Variables> {
  const groupService = useGroupService();
  return useMutation({
    mutationFn: (variables) => mutate(groupService, variables),
    meta: { writes: ['groups', 'plans'] },
  });
}

export function useSetGroupDayRead(): UseMutationResult<void, Error, GroupDayKey & { isRead: boolean }> {
  return useGroupMutation((groups, { groupId, dayIndex, isRead }) =>
    groups.setDayRead(groupId, dayIndex, isRead),
  );
}

import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { CreateGroupRequest, EditPlanRequest } from '../../contract/requests';
import { createGroupRepository } from '../database/groups/createGroupRepository';
import type { Group, GroupDayKey } from '../models/Group';
import type { GroupService } from '../services/groups/createGroupService';
import { updateSettings, useSettingsStore } from '../stores/settingsStore';
import { useGroupService } from './useGroupService';
import { useRepository } from './useRepository';

type GroupMutation<Variables = void, Result = void> = UseMutationResult<Result, Error, Variables>;

/** A mutation that succeeds once its change is stored on this device. */
function useGroupMutation<Variables = void, Result = void>(
  mutate: (groups: GroupService, variables: Variables) => Promise<Result>,
): GroupMutation<Variables, Result> {
  const groupService = useGroupService();
  return useMutation({
    mutationFn: (variables) => mutate(groupService, variables),
    meta: { writes: ['groups', 'plans'] },
  });
}

/** The first name given to a group becomes the setting. */
async function saveDefaultDisplayName(groupDisplayName: string): Promise<void> {
  if (!useSettingsStore.getState().groupDisplayName) await updateSettings({ groupDisplayName });
}

export function useCreateGroup(): GroupMutation<CreateGroupRequest, string> {
  return useGroupMutation(async (groups, request) => {
    await saveDefaultDisplayName(request.displayName);
    return groups.createGroup(request);
  });
}

/** Succeeds after the first attempt, with a group that is joined, refused or still pending. */
export function useJoinGroup(): GroupMutation<{ code: string; displayName: string }, Group | null> {
  return useGroupMutation(async (groups, { code, displayName }) => {
    await saveDefaultDisplayName(displayName);
    const groupId = await groups.joinGroup(code, displayName);
    await groups.flushQueue();
    return groups.findGroup(groupId);
  });
}

export function useSetGroupDisplayName(): GroupMutation<string> {
  return useGroupMutation(async (groups, groupDisplayName) => {
    await updateSettings({ groupDisplayName });
    await groups.setDisplayName(groupDisplayName);
  });
}

export function useEditGroupPlan(groupId: string): GroupMutation<EditPlanRequest> {
  return useGroupMutation((groups, request) => groups.editPlan(groupId, request));
}

export function useSetGroupDayRead(): GroupMutation<GroupDayKey & { isRead: boolean }> {
  return useGroupMutation((groups, { groupId, dayIndex, isRead }) =>
    groups.setDayRead(groupId, dayIndex, isRead),
  );
}

/** Succeeds with the post's id. */
export function useAddGroupPost(
  day: GroupDayKey,
): GroupMutation<Parameters<GroupService['addPost']>[1], string> {
  return useGroupMutation((groups, content) => groups.addPost(day, content));
}

export function useRemoveGroupPost(groupId: string): GroupMutation<string> {
  return useGroupMutation((groups, postId) => groups.removePost(groupId, postId));
}

export function useRemoveGroupMember(groupId: string): GroupMutation<string> {
  return useGroupMutation((groups, memberId) => groups.removeMember(groupId, memberId));
}

export function useSetGroupMemberHidden(
  groupId: string,
): GroupMutation<{ memberId: string; isHidden: boolean }> {
  const repository = useRepository(createGroupRepository);
  return useGroupMutation((_groups, { memberId, isHidden }) =>
    repository.setMemberHidden(groupId, memberId, isHidden),
  );
}

export function useLeaveGroup(groupId: string): GroupMutation {
  return useGroupMutation((groups) => groups.leaveGroup(groupId));
}

export function useDiscardGroup(groupId: string): GroupMutation {
  return useGroupMutation((groups) => groups.discardGroup(groupId));
}

/** Takes the id of one failed action, or undefined for all of the group's. */
export function useRetryGroupActions(groupId: string): GroupMutation<string | undefined> {
  return useGroupMutation((groups, actionId) => groups.retryActions(groupId, actionId));
}

export function useDiscardGroupAction(): GroupMutation<{ groupId: string; actionId: string }> {
  return useGroupMutation((groups, { groupId, actionId }) => groups.discardAction(groupId, actionId));
}

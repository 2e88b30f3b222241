import type { GroupDayKey } from '../Group';

export type GroupRoutes = {
  CreateGroup: undefined;
  JoinGroup: { code?: string } | undefined;
  GroupDetail: { groupId: string };
  GroupDay: GroupDayKey;
  GroupOptions: { groupId: string };
  GroupMembers: { groupId: string };
  EditGroup: { groupId: string };
};

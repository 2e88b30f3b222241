import type { GroupService } from '../services/groups/createGroupService';
import { getGroupService } from '../services/groups/getGroupService';
import { useServices } from './useServices';

export function useGroupService(): GroupService {
  return getGroupService(useServices());
}

import AsyncStorage from '@react-native-async-storage/async-storage';

import type { AppServices } from '../../device/AppServices';
import { reportError } from '../reportError';
import { createGroupService, type GroupService } from './createGroupService';

const groupServices = new WeakMap<AppServices, GroupService>();

/** The app's one group service. A second instance would hold a stale copy of the queue. */
export function getGroupService(services: AppServices): GroupService {
  const groupService =
    groupServices.get(services) ??
    createGroupService(services, { queueStorage: AsyncStorage, onError: reportError });
  groupServices.set(services, groupService);
  return groupService;
}

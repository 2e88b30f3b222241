import AsyncStorage from '@react-native-async-storage/async-storage';

import type { AppServices } from '../../device/AppServices';
import { createGroupService } from '../groups/createGroupService';
import { reportError } from '../reportError';
import { createBackupDependencies } from './createBackupDependencies';
import { createRestoreService } from './createRestoreService';

/** For startup, before the app's own group service has read the queue. */
export function completePendingRestore(services: AppServices): Promise<void> {
  const groupService = createGroupService(services, {
    queueStorage: AsyncStorage,
    listener: { onChange: () => undefined, onError: reportError },
  });
  return createRestoreService(createBackupDependencies(services, groupService)).applyPendingState();
}

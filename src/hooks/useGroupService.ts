import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQueryClient, type QueryClient } from '@tanstack/react-query';

import type { AppServices } from '../device/AppServices';
import { createGroupService, type GroupService } from '../services/groups/createGroupService';
import { invalidateResources } from '../services/queryCache';
import { reportError } from '../services/reportError';
import { useServices } from './useServices';

// A launch has one query client, and so one service and one copy of the queue.
const groupServices = new WeakMap<QueryClient, GroupService>();

function getGroupService(services: AppServices, queryClient: QueryClient): GroupService {
  const groupService =
    groupServices.get(queryClient) ??
    createGroupService(services, {
      queueStorage: AsyncStorage,
      listener: {
        onChange: (resources) => void invalidateResources(queryClient, resources),
        onError: reportError,
      },
    });
  groupServices.set(queryClient, groupService);
  return groupService;
}

export function useGroupService(): GroupService {
  return getGroupService(useServices(), useQueryClient());
}

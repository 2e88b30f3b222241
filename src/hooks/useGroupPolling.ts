import { useQuery } from '@tanstack/react-query';

import type { Group } from '../models/Group';
import { useGroupService } from './useGroupService';
import { useIsScreenInForeground } from './useIsScreenInForeground';

const POLL_INTERVAL_MS = 3000;

const pollOptions = { staleTime: 0, gcTime: 0, meta: { reads: [] } } as const;

/** Polls while the calling screen is in the foreground. Returns false while the server is unreachable. */
export function useGroupPolling({ id, status }: Group): boolean {
  const groups = useGroupService();
  const { data: isReachable } = useQuery({
    ...pollOptions,
    queryKey: ['groups', 'poll', id],
    // With data, the query cache reports even a first poll that cannot be stored.
    initialData: true,
    async queryFn({ client, queryKey }) {
      const isAnswered = await groups.pollGroup(id);
      // The server is back, so pending actions need not wait out their backoff.
      if (isAnswered && client.getQueryData(queryKey) === false) await groups.flushQueue();
      return isAnswered;
    },
    enabled: useIsScreenInForeground(),
    // Without access it polls once a visit, since each 404 counts toward the address's limit.
    refetchInterval: status === 'member' && POLL_INTERVAL_MS,
    refetchIntervalInBackground: true,
  });
  return isReachable;
}

/** Polls each group once whenever the calling screen comes to the foreground. */
export function useGroupListRefresh(): void {
  const groups = useGroupService();
  useQuery({
    ...pollOptions,
    queryKey: ['groups', 'pollAll'],
    async queryFn() {
      const currentGroups = (await groups.listGroups()).filter(({ status }) => status === 'member');
      return Promise.all(currentGroups.map(({ id }) => groups.pollGroup(id)));
    },
    enabled: useIsScreenInForeground(),
  });
}

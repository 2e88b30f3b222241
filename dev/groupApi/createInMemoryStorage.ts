import { RateLimiterMemory } from 'rate-limiter-flexible';

import { createRateLimits } from '../../server/groups/createRateLimits';
import type { GroupStorage } from '../../server/groups/GroupContext';
import { InMemoryGroupRepository } from './InMemoryGroupRepository';

export function createInMemoryStorage(): GroupStorage {
  return {
    repository: new InMemoryGroupRepository(),
    rateLimits: createRateLimits((options) => new RateLimiterMemory(options)),
  };
}

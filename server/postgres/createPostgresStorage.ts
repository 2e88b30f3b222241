import { RateLimiterPostgres } from 'rate-limiter-flexible';

import { createRateLimits } from '../groups/createRateLimits';
import type { GroupStorage } from '../groups/GroupContext';
import { rethrowDriverError, type PostgresDatabase } from './createPostgresDatabase';
import { createPostgresGroupRepository } from './createPostgresGroupRepository';

export function createPostgresStorage(database: PostgresDatabase): GroupStorage {
  return {
    repository: createPostgresGroupRepository(database),
    rateLimits: createRateLimits((options) => {
      const limiter = new RateLimiterPostgres({
        ...options,
        storeClient: database.pool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
      });
      return {
        penalty: (key) => limiter.penalty(key).catch(rethrowDriverError),
        get: (key) => limiter.get(key).catch(rethrowDriverError),
      };
    }),
  };
}

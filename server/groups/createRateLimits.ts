import type { IRateLimiterOptions, RateLimiterAbstract, RateLimiterRes } from 'rate-limiter-flexible';

import { ApiError } from '../ApiError';
import { RATE_LIMITS, type RateLimit, type RateLimitName, type RateLimits } from './RateLimit';

type Limiter = Pick<RateLimiterAbstract, 'penalty' | 'get'>;

function createRateLimit(name: RateLimitName, limiter: Limiter): RateLimit {
  const { points, duration } = RATE_LIMITS[name];

  function createLimitError(usage: RateLimiterRes): ApiError {
    return new ApiError('rate_limited', `Limit of ${points} ${name} in ${duration} s reached`, {
      retryAfterSeconds: Math.max(Math.ceil(usage.msBeforeNext / 1000), 1),
    });
  }

  return {
    async consumePoint(key) {
      // penalty() counts as consume() does, but resolves past the limit, so a rejection is a store failure.
      const usage = await limiter.penalty(key);
      if (usage.consumedPoints > points) throw createLimitError(usage);
    },
    async assertPointsRemain(key) {
      const usage = await limiter.get(key);
      if (usage && usage.consumedPoints >= points) throw createLimitError(usage);
    },
  };
}

export function createRateLimits(createLimiter: (options: IRateLimiterOptions) => Limiter): RateLimits {
  const createNamedLimit = (name: RateLimitName): RateLimit =>
    createRateLimit(name, createLimiter({ keyPrefix: name, ...RATE_LIMITS[name] }));

  return {
    unknownCodes: createNamedLimit('unknownCodes'),
    createdGroups: createNamedLimit('createdGroups'),
    posts: createNamedLimit('posts'),
  };
}

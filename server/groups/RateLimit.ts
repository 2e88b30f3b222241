export const RATE_LIMITS = {
  unknownCodes: { points: 20, duration: 60 },
  createdGroups: { points: 30, duration: 3600 },
  posts: { points: 60, duration: 60 },
} as const;

export type RateLimitName = keyof typeof RATE_LIMITS;

/** Both methods reject with a `rate_limited` ApiError. */
export interface RateLimit {
  /** Counts one event, and rejects when that exceeds the limit. */
  consumePoint(key: string): Promise<void>;
  /** Counts nothing, and rejects when the limit has been reached. */
  assertPointsRemain(key: string): Promise<void>;
}

export type RateLimits = Record<RateLimitName, RateLimit>;

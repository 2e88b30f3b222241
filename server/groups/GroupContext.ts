import type { GroupRepository } from './GroupRepository';
import type { RateLimits } from './RateLimit';

export interface GroupStorage {
  repository: GroupRepository;
  rateLimits: RateLimits;
}

/** The dependencies and the caller of one request. */
export interface GroupContext extends GroupStorage {
  getNow(): Date;
  /** The SHA-256 of the X-User-Id header. */
  userHash: string;
  /** The rate limit key of the caller's network address. */
  getAddressKey(): string;
}

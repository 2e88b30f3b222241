import { addDays } from 'date-fns/addDays';
import { differenceInDays } from 'date-fns/differenceInDays';

import type { Timestamp } from '../../models/dates';

export const TRASH_RETENTION_DAYS = 30;

/** An item trashed before this instant is due to be deleted. */
export function getPurgeCutoff(now: Date): Timestamp {
  return addDays(now, -TRASH_RETENTION_DAYS).toISOString();
}

export function countRemainingDays(deletedAt: Timestamp, now: Date): number {
  return Math.max(1, TRASH_RETENTION_DAYS - differenceInDays(now, deletedAt));
}

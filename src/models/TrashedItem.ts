import type { Timestamp } from './dates';

export interface TrashKey {
  kind: 'note' | 'prayer';
  id: string;
}

export interface TrashedItem extends TrashKey {
  title: string;
  deletedAt: Timestamp;
}

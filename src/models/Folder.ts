import type { Timestamp } from './dates';

export interface Folder {
  id: string;
  name: string;
  createdAt: Timestamp;
}

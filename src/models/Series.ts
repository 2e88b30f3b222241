import type { Timestamp } from './dates';

export interface Series {
  id: string;
  title: string;
  createdAt: Timestamp;
}

export interface SeriesSummary extends Series {
  noteCount: number;
}

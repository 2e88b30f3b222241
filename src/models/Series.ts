import type { Timestamp } from './dates';
import type { NoteSummary } from './Note';

export interface Series {
  id: string;
  title: string;
  createdAt: Timestamp;
}

export interface SeriesSummary extends Series {
  noteCount: number;
}

export interface SeriesDetail extends Series {
  /** In date order. */
  notes: NoteSummary[];
}

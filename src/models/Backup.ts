import type { Timestamp } from './dates';

export type BackupValue = string | number | null;

export interface BackupTable {
  columns: string[];
  rows: BackupValue[][];
}

export type BackupTables = Record<string, BackupTable>;

/** What the app stores outside SQLite. `settings` is validated when it is applied. */
export interface ExternalState {
  settings: Record<string, unknown>;
  groupUserId: string | null;
}

/** The plaintext of a `.sheaf` file. */
export interface BackupContent extends ExternalState {
  createdAt: Timestamp;
  appVersion: string;
  schemaVersion: number;
  tables: BackupTables;
}

/** Counts exclude the trash and private prayers. `hasPrivatePrayers` includes the trash and drafts. */
export interface BackupSummary {
  createdAt: Timestamp;
  noteCount: number;
  prayerCount: number;
  hasPrivatePrayers: boolean;
  highlightCount: number;
  reflectionCount: number;
  planCount: number;
  groupCount: number;
}

/** `fraction` runs from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

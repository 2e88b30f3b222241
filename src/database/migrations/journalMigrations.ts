import { notesMigration } from './001-notes';
import { noteSuggestionsMigration } from './002-noteSuggestions';
import { handwritingMigration } from './003-handwriting';
import { noteFingerprintsMigration } from './004-noteFingerprints';
import { readingMigration } from './005-reading';
import { prayersMigration } from './006-prayers';
import { remindersMigration } from './007-reminders';
import { plansMigration } from './008-plans';
import { studyMigration } from './009-study';
import { followUpsMigration } from './010-followUps';
import { groupsMigration } from './011-groups';
import { searchMigration } from './012-search';
import { backupMigration } from './013-backup';
import type { Migration } from './Migration';

/** A database's `user_version` is the count of these that it has applied. Never edit a released one. */
export const journalMigrations: readonly Migration[] = [
  notesMigration,
  noteSuggestionsMigration,
  handwritingMigration,
  noteFingerprintsMigration,
  readingMigration,
  prayersMigration,
  remindersMigration,
  plansMigration,
  studyMigration,
  followUpsMigration,
  groupsMigration,
  searchMigration,
  backupMigration,
];

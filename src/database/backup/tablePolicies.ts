/**
 * - `copy`: written to the backup, and replaced by a restore.
 * - `rebuild`: derived from other tables, and rebuilt by a restore.
 * - `discard`: left out of the backup, and emptied by a restore.
 */
type TablePolicy = 'copy' | 'rebuild' | 'discard';

/** Every table of the journal needs an entry. A table follows those that it references. */
export const TABLE_POLICIES: Readonly<Record<string, TablePolicy>> = {
  folders: 'copy',
  series: 'copy',
  notes: 'copy',
  note_refs: 'copy',
  note_themes: 'copy',
  note_drafts: 'copy',
  note_strokes: 'copy',
  note_thumbnails: 'copy',
  note_fingerprints: 'copy',
  note_match_keys: 'copy',
  declined_suggestions: 'copy',
  highlights: 'copy',
  reading_days: 'copy',
  prayers: 'copy',
  prayer_logs: 'copy',
  prayer_refs: 'copy',
  prayer_themes: 'copy',
  prayer_drafts: 'copy',
  prayer_answer_drafts: 'copy',
  plans: 'copy',
  plan_days: 'copy',
  reminders: 'copy',
  study_sessions: 'copy',
  follow_ups: 'copy',
  groups: 'copy',
  group_members: 'copy',
  group_progress: 'copy',
  group_posts: 'copy',
  group_hidden_members: 'copy',
  group_day_states: 'copy',
  search_documents: 'rebuild',
  search_texts: 'rebuild',
  search_stems: 'rebuild',
  search_words: 'rebuild',
  recent_queries: 'discard',
  backup_status: 'discard',
  pending_external_state: 'discard',
};

export function listTableNames(policy: TablePolicy): string[] {
  return Object.keys(TABLE_POLICIES).filter((tableName) => TABLE_POLICIES[tableName] === policy);
}

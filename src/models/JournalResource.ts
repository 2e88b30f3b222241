/** A group of journal tables. A query declares those that it reads, and a mutation those that it writes. */
export type JournalResource =
  | 'notes'
  | 'folders'
  | 'series'
  | 'highlights'
  | 'reading'
  | 'prayers'
  | 'reminders'
  | 'plans'
  | 'study'
  | 'followUps'
  | 'groups'
  | 'backupStatus'
  | 'recentQueries';

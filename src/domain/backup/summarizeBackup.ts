import type { BackupContent, BackupSummary, BackupValue } from '../../models/Backup';

export function summarizeBackup({ createdAt, tables }: BackupContent): BackupSummary {
  function countRows(tableName: string, column: string, isCounted: (value?: BackupValue) => boolean): number {
    const { columns, rows } = tables[tableName] ?? { columns: [] as string[], rows: [] };
    const columnIndex = columns.indexOf(column);
    return rows.filter((row) => isCounted(row[columnIndex])).length;
  }

  return {
    createdAt,
    noteCount: countRows('notes', 'deleted_at', (deletedAt) => deletedAt === null),
    prayerCount: countRows('prayers', 'deleted_at', (deletedAt) => deletedAt === null),
    hasPrivatePrayers: ['prayers', 'prayer_drafts'].some(
      (name) => countRows(name, 'is_private', Boolean) > 0,
    ),
    highlightCount: tables.highlights?.rows.length ?? 0,
    reflectionCount: countRows('study_sessions', 'reflection', Boolean),
    planCount: countRows('plans', 'kind', (kind) => kind !== 'group'),
    groupCount: countRows('groups', 'access', (access) => access === 'member'),
  };
}

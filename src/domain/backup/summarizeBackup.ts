import type { BackupContent, BackupSummary, BackupValue } from '../../models/Backup';

type ColumnGetter = (column: string) => BackupValue | undefined;

export function summarizeBackup({ createdAt, tables }: BackupContent): BackupSummary {
  function countRows(tableName: string, isCounted: (getValue: ColumnGetter) => unknown): number {
    const { columns, rows } = tables[tableName] ?? { columns: [] as string[], rows: [] };
    return rows.filter((row) => isCounted((column) => row[columns.indexOf(column)])).length;
  }

  return {
    createdAt,
    noteCount: countRows('notes', (getValue) => !getValue('deleted_at')),
    prayerCount: countRows('prayers', (getValue) => !getValue('deleted_at') && !getValue('is_private')),
    hasPrivatePrayers: ['prayers', 'prayer_drafts'].some(
      (name) => countRows(name, (getValue) => getValue('is_private')) > 0,
    ),
    highlightCount: tables.highlights?.rows.length ?? 0,
    reflectionCount: countRows('study_sessions', (getValue) => getValue('reflection')),
    planCount: countRows('plans', (getValue) => getValue('kind') !== 'group'),
    groupCount: countRows('groups', (getValue) => getValue('access') === 'member'),
  };
}

import { z } from 'zod';

import type { BackupContent, BackupValue } from '../../models/Backup';
import { BackupError } from './BackupError';

const ROWS_PER_FRAGMENT = 200;

function isBackupValue(value: unknown): boolean {
  return value === null || typeof value === 'string' || typeof value === 'number';
}

const tableSchema = z
  .object({
    columns: z.array(z.string()).min(1),
    // A schema per value would copy the whole journal.
    rows: z.custom<BackupValue[][]>(
      (rows) => Array.isArray(rows) && rows.every((row) => Array.isArray(row) && row.every(isBackupValue)),
    ),
  })
  .refine(({ columns }) => new Set(columns).size === columns.length)
  .refine(({ columns, rows }) => rows.every((row) => row.length === columns.length));

const versionSchema = z.object({ schemaVersion: z.int().positive() });

const contentSchema = versionSchema.extend({
  createdAt: z.iso.datetime(),
  appVersion: z.string(),
  settings: z.record(z.string(), z.unknown()),
  groupUserId: z.string().nullable(),
  tables: z.record(z.string(), tableSchema),
});

/** Yields the JSON of `content` in fragments, so that no single step serialises the whole journal. */
export function* generateBackupJson({ tables, ...fields }: BackupContent): Generator<string> {
  yield `${JSON.stringify(fields).slice(0, -1)},"tables":{`;
  for (const [tableIndex, [name, { columns, rows }]] of Object.entries(tables).entries()) {
    yield `${tableIndex > 0 ? ',' : ''}${JSON.stringify(name)}:{"columns":${JSON.stringify(columns)},"rows":[`;
    for (let rowIndex = 0; rowIndex < rows.length; rowIndex += ROWS_PER_FRAGMENT) {
      const rowsJson = JSON.stringify(rows.slice(rowIndex, rowIndex + ROWS_PER_FRAGMENT));
      yield `${rowIndex > 0 ? ',' : ''}${rowsJson.slice(1, -1)}`;
    }
    yield ']}';
  }
  yield '}}';
}

export function parseBackupJson(json: string, supportedSchemaVersion: number): BackupContent {
  try {
    const value: unknown = JSON.parse(json);
    const { schemaVersion } = versionSchema.parse(value);
    if (schemaVersion <= supportedSchemaVersion) return contentSchema.parse(value);
  } catch (cause) {
    throw new BackupError('damaged', 'Plaintext is not valid backup JSON', { cause });
  }
  throw new BackupError('newerVersion', `schemaVersion exceeds ${supportedSchemaVersion}`);
}

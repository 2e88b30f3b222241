import fc from 'fast-check';

import type { BackupContent } from '../../models/Backup';
import { BackupError } from './BackupError';
import { generateBackupJson, parseBackupJson } from './backupJson';

const CONTENT: BackupContent = {
  schemaVersion: 5,
  appVersion: '1.0.0',
  createdAt: '2027-01-11T09:00:00.000Z',
  settings: { theme: 'dark' },
  groupUserId: null,
  tables: {},
};

test.each([0, 1, 199, 200, 201, 401])('parses the JSON that it generated for %i rows', (rowCount) => {
  const rows = Array.from({ length: rowCount }, (_row, index) => [index, `"${index}"`, null]);
  const table = { columns: ['id', 'text', 'deleted_at'], rows };
  const content = { ...CONTENT, tables: { first: table, second: table } };
  expect(parseBackupJson([...generateBackupJson(content)].join(''), 5)).toEqual(content);
});

test('reports a newer schemaVersion whatever the other fields hold', () => {
  expect(() => parseBackupJson('{"schemaVersion": 6, "tables": []}', 5)).toThrow(
    expect.objectContaining({ reason: 'newerVersion' }),
  );
});

test.each([
  ['a row of the wrong length', { columns: ['id'], rows: [[1, 2]] }],
  ['a nested value', { columns: ['id'], rows: [[{}]] }],
  ['a repeated column', { columns: ['id', 'id'], rows: [] }],
  ['rows that are not arrays', { columns: ['id'], rows: [null] }],
])('reports %s as damaged', (_title, table) => {
  expect(() => parseBackupJson(JSON.stringify({ ...CONTENT, tables: { table } }), 5)).toThrow(
    expect.objectContaining({ reason: 'damaged' }),
  );
});

test('throws BackupError on arbitrary text and arbitrary JSON', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: 'binary' }), fc.json()), (text) => {
      expect(() => parseBackupJson(text, 5)).toThrow(BackupError);
    }),
    { numRuns: 1000 },
  );
});

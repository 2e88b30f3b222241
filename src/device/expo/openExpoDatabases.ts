import { requireNativeModule } from 'expo';
import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { Platform } from 'react-native';

import lexiconAssetId from '../../../assets/lexicon.db';
import scriptureAssetId from '../../../assets/scripture.db';
import type { AppServices } from '../AppServices';
import { createSqlDatabase } from '../createSqlDatabase';
import type { SqlConnection } from '../SqlDatabase';
import { createExpoConnection } from './createExpoConnection';
import { createReadOnlyExpoConnection } from './createReadOnlyExpoConnection';

/** Implemented in modules/backup-exclusion. */
interface BackupExclusionModule {
  excludeFromBackup(directoryUri: string): Promise<void>;
}

/** Returns expo-sqlite's default directory. Android excludes it from backups in the manifest. */
async function prepareDatabaseDirectory(): Promise<Directory> {
  const directory = new Directory(Paths.document, 'SQLite');
  directory.create({ idempotent: true });
  if (Platform.OS === 'ios') {
    await requireNativeModule<BackupExclusionModule>('BackupExclusion').excludeFromBackup(directory.uri);
  }
  return directory;
}

function openDatabase(fileName: string): Promise<SQLiteDatabase> {
  // Finalising on close frees FTS5's own statements twice (expo/expo#38168).
  return openDatabaseAsync(fileName, { finalizeUnusedStatementsBeforeClosing: false });
}

async function openJournal(): Promise<SqlConnection> {
  await prepareDatabaseDirectory();
  return createExpoConnection(await openDatabase('journal.db'));
}

/** The copy is named after the asset's hash, so that an upgrade replaces it. */
async function openBundledDatabase(name: string, assetId: number): Promise<SqlConnection> {
  const directory = await prepareDatabaseDirectory();
  const asset = Asset.fromModule(assetId);
  const file = new File(directory, `${name}-${asset.hash}.db`);
  if (!file.exists) {
    for (const entry of directory.list()) {
      if (entry.name.startsWith(`${name}-`)) entry.delete();
    }
    const { localUri } = await asset.downloadAsync();
    if (localUri === null) throw new Error(`Asset ${name}.db has no localUri after downloadAsync`);
    // An interrupted copy never gets the final name.
    const partialFile = new File(directory, `${file.name}.partial`);
    await new File(localUri).copy(partialFile);
    partialFile.rename(file.name);
  }
  return createReadOnlyExpoConnection(await openDatabase(file.name));
}

export function openExpoDatabases(): Pick<
  AppServices,
  'journalDatabase' | 'scriptureDatabase' | 'lexiconDatabase'
> {
  return {
    journalDatabase: createSqlDatabase(openJournal),
    scriptureDatabase: createSqlDatabase(() => openBundledDatabase('scripture', scriptureAssetId)),
    lexiconDatabase: createSqlDatabase(() => openBundledDatabase('lexicon', lexiconAssetId)),
  };
}

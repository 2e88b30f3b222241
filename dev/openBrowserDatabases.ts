import type { Database, Sqlite3Static, SqlValue as WasmValue } from '@sqlite.org/sqlite-wasm';
import wasmAsset from '@sqlite.org/sqlite-wasm/sqlite3.wasm';
import { Asset } from 'expo-asset';

import lexiconAsset from '../assets/lexicon.db';
import scriptureAsset from '../assets/scripture.db';
// expo-sqlite's web build has no FTS5, and this package's entry starts a worker that Metro cannot bundle.
import initializeSqlite from '../node_modules/@sqlite.org/sqlite-wasm/sqlite-wasm/jswasm/sqlite3.mjs';
import type { AppServices } from '../src/device/AppServices';
import { createSqlDatabase } from '../src/device/createSqlDatabase';
import type { SqlConnection, SqlParams } from '../src/device/SqlDatabase';

function getAssetUrl(assetId: number): string {
  return new URL(Asset.fromModule(assetId).uri, location.href).href;
}

function createConnection(driver: Database): SqlConnection {
  function runStatement(sql: string, params: SqlParams = []): Record<string, WasmValue>[] {
    const statement = driver.prepare(sql);
    try {
      for (const [key, value] of Object.entries(params)) {
        const index = Array.isArray(params) ? Number(key) + 1 : statement.getParamIndex(`:${key}`);
        // The phone's driver ignores a name that the statement does not use.
        if (index) statement.bind(index, value);
      }
      const rows = [];
      while (statement.step()) rows.push(statement.get({}));
      return rows;
    } finally {
      statement.finalize();
    }
  }

  return {
    execute: async (sql) => void driver.exec(sql),
    run: async (sql, params) => {
      runStatement(sql, params);
      return { changeCount: driver.changes() };
    },
    getAll: async <Row>(sql: string, params?: SqlParams) => runStatement(sql, params) as Row[],
  };
}

async function openAsset(sqlite: Sqlite3Static, assetId: number): Promise<SqlConnection> {
  const response = await fetch(getAssetUrl(assetId));
  if (!response.ok) throw new Error(`GET ${response.url} returned status ${response.status}`);
  const bytes = new Uint8Array(await response.arrayBuffer());
  const driver = new sqlite.oo1.DB();
  const pointer = sqlite.wasm.allocFromTypedArray(bytes);
  const flags = sqlite.capi.SQLITE_DESERIALIZE_READONLY;
  driver.checkRc(sqlite.capi.sqlite3_deserialize(driver, 'main', pointer, bytes.length, bytes.length, flags));
  return createConnection(driver);
}

/** Real SQLite in WebAssembly. The journal is kept in localStorage, so it survives a reload. */
export function openBrowserDatabases(): Pick<
  AppServices,
  'journalDatabase' | 'scriptureDatabase' | 'lexiconDatabase'
> {
  sqlite3InitModuleState.wasmFilename = getAssetUrl(wasmAsset);
  const sqliteLoading = initializeSqlite();
  return {
    journalDatabase: createSqlDatabase(async () =>
      createConnection(new (await sqliteLoading).oo1.JsStorageDb('local')),
    ),
    scriptureDatabase: createSqlDatabase(async () => openAsset(await sqliteLoading, scriptureAsset)),
    lexiconDatabase: createSqlDatabase(async () => openAsset(await sqliteLoading, lexiconAsset)),
  };
}

import { get as readFile, set as writeFile } from 'idb-keyval';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import { SCHEMA_VERSION } from '../../src/db/migrations/migrations';
import type { DatabaseFile, SqlDriver, SqlValue } from '../../src/platform/sql/SqlDriver';
import { createFakeSqlDriver } from '../../test/fakes/FakeSqlDriver';
import { useDeviceStore, waitUntilCleared } from './deviceStore';
import { restartApp } from './lifecycle';
import { useSessionStore } from './sessionStore';

const FILE_NAME = 'waylist.db';

export const SQL_JS_CONFIG = { locateFile: (): string => wasmUrl };

const connection = await createFakeSqlDriver(await readFile(FILE_NAME), SQL_JS_CONFIG);

async function saveDatabase(): Promise<void> {
  useSessionStore.setState({ isSavingDatabase: true });
  await writeFile(FILE_NAME, connection.exportFile());
  useSessionStore.setState({ isSavingDatabase: false });
}

/** sql.js holds the database in memory, so each commit copies it to IndexedDB. */
export const sqlDriver: SqlDriver = {
  async execute<Row>(statement: string, parameters?: SqlValue[]) {
    await waitUntilCleared('databaseStall');
    const rows = await connection.execute<Row>(statement, parameters);
    if (statement === 'COMMIT') {
      await saveDatabase();
    }
    return rows;
  },
};

export const databaseFile: DatabaseFile = {
  async archive() {
    await connection.archive();
    await writeFile(`${FILE_NAME}.${Date.now()}`, connection.archivedFiles.pop());
    await saveDatabase();
  },
};

export async function corruptDatabase(): Promise<void> {
  await writeFile(FILE_NAME, new Uint8Array(4096).fill(0xff));
  restartApp();
}

/** Leaves the file as a newer version of the app would. */
export async function raiseDatabaseVersion(): Promise<void> {
  await connection.execute(`PRAGMA user_version = ${SCHEMA_VERSION + 1}`);
  await saveDatabase();
  restartApp();
}

useDeviceStore.subscribe(
  state => state.faults.writeFailure === true,
  isFailing => connection.setWritesFailing(isFailing),
  { fireImmediately: true },
);

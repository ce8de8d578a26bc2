import { NativeModules } from 'react-native';
import { NOW } from '../../../test/factories';
import { FakeClock } from '../../../test/fakes/FakeClock';
import { createFakeSqlDriver } from '../../../test/fakes/FakeSqlDriver';
import { FakeSqliteModule } from '../../../test/headless/nativeModules/FakeSqliteModule';
import { flushPromises } from '../../../test/headless/nativeModules/runtime';
import { getDatabaseFailure } from '../../db/databaseFailure';
import { SqliteConnection, STATEMENT_TIMEOUT_MS } from './SqliteConnection';

let clock, sqliteModule, connection;

beforeEach(async () => {
  clock = new FakeClock(NOW);
  sqliteModule = new FakeSqliteModule(await createFakeSqlDriver());
  NativeModules.SQLite = sqliteModule;
  // The library keeps its state by database name.
  connection = new SqliteConnection({ name: expect.getState().currentTestName }, clock);
});

test('returns the rows of a query with parameters', async () => {
  const rows = await connection.execute('SELECT ? AS title', ['Buy milk']);

  expect(rows).toEqual([{ title: 'Buy milk' }]);
});

test('returns an empty array for a reply without rows', async () => {
  expect(await connection.execute('CREATE TABLE item (title TEXT)')).toEqual([]);
});

test('opens the file once for concurrent statements', async () => {
  await Promise.all([connection.execute('SELECT 2'), connection.execute('SELECT 3')]);

  expect(sqliteModule.openRequests).toHaveLength(1);
});

test('rejects with an Error that keeps the native message', async () => {
  const error = await connection.execute('SELECT * FROM missing').catch(reason => reason);

  expect(error).toBeInstanceOf(Error);
  expect(error.message).toBe('no such table: missing');
});

test('runs the next statement after one fails', async () => {
  await connection.execute('SELECT * FROM missing').catch(() => {});

  expect(await connection.execute('SELECT 2 AS total')).toEqual([{ total: 2 }]);
});

test('opens the file again after a failed open', async () => {
  sqliteModule.openErrorMessage = 'Unable to open DB: unable to open database file';
  await connection.execute('SELECT 2').catch(() => {});
  sqliteModule.openErrorMessage = null;

  expect(await connection.execute('SELECT 2 AS total')).toEqual([{ total: 2 }]);
});

test.each([
  [
    "Can't open database.android.database.sqlite.SQLiteDatabaseCorruptException: file is not a database (code 26 SQLITE_NOTADB)",
    'corrupt',
  ],
  ['Unable to open database: database disk image is malformed', 'corrupt'],
  ['Unable to open database: database is locked', 'unavailable'],
])('lets the open error "%s" be classified as %s', async (message, expectedFailure) => {
  sqliteModule.openErrorMessage = message;

  const failure = await connection.execute('SELECT 2').catch(getDatabaseFailure);

  expect(failure).toBe(expectedFailure);
});

test('reports corruption in a file that opened without an error', async () => {
  const damagedBytes = new Uint8Array(4096).fill(7);
  NativeModules.SQLite = new FakeSqliteModule(await createFakeSqlDriver(damagedBytes));

  expect(await connection.execute('SELECT 2').catch(getDatabaseFailure)).toBe('corrupt');
});

test('refuses a temporary database', async () => {
  sqliteModule.filePath = '';

  await expect(connection.execute('SELECT 2')).rejects.toThrow('opened without a file path');
  expect(sqliteModule.isOpen).toBe(false);
});

test('times out when the library settles no promise', async () => {
  await connection.execute('SELECT 2');
  sqliteModule.isOpen = false;

  const execution = connection.execute('SELECT 3');
  await flushPromises();
  clock.advanceBy(STATEMENT_TIMEOUT_MS);

  await expect(execution).rejects.toThrow('Timed out');
});

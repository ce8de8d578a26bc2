import SQLite, { type DatabaseParams, type SQLiteDatabase } from 'react-native-sqlite-storage';
import { SECOND_MS } from '../../domain/duration';
import { applyTimeout } from '../../utils/timeout';
import type { Clock } from '../clock/Clock';
import type { SqlDriver, SqlRow, SqlValue } from './SqlDriver';

/** The library calls neither callback after some native errors. */
export const STATEMENT_TIMEOUT_MS = 20 * SECOND_MS;

SQLite.enablePromise(true);

export class SqliteConnection implements SqlDriver {
  private readonly openParameters: DatabaseParams;
  private readonly clock: Clock;
  private databasePromise: Promise<SQLiteDatabase> | null = null;

  constructor(openParameters: DatabaseParams, clock: Clock) {
    this.openParameters = openParameters;
    this.clock = clock;
  }

  async execute<Row = SqlRow>(statement: string, parameters: SqlValue[] = []): Promise<Row[]> {
    this.databasePromise ??= this.openDatabase().catch(error => {
      this.databasePromise = null;
      throw error;
    });
    return this.runStatement(await this.databasePromise, statement, parameters);
  }

  /** The next statement opens the file again. */
  async close(): Promise<void> {
    const database = await this.databasePromise;
    this.databasePromise = null;
    await database?.close();
  }

  private async openDatabase(): Promise<SQLiteDatabase> {
    // The promise that `openDatabase` returns resolves before the file opens, even if it fails.
    const database = await applyTimeout(
      new Promise<SQLiteDatabase>((resolve, reject) => {
        SQLite.openDatabase(this.openParameters, resolve, reject);
      }),
      STATEMENT_TIMEOUT_MS,
      this.clock,
    );
    try {
      await this.assertFileBacked(database);
    } catch (error) {
      await database.close();
      throw error;
    }
    return database;
  }

  /** Without the App Group entitlement, iOS opens a temporary database and reports no error. */
  private async assertFileBacked(database: SQLiteDatabase): Promise<void> {
    const [mainDatabase] = await this.runStatement<SqlRow>(database, 'PRAGMA database_list', []);
    if (!mainDatabase?.file) {
      throw new Error(`${this.openParameters.name} opened without a file path`);
    }
  }

  private async runStatement<Row>(
    database: SQLiteDatabase,
    statement: string,
    parameters: SqlValue[],
  ): Promise<Row[]> {
    // The library rejects with a plain object.
    const execution = database.executeSql(statement, parameters).catch(({ message }) => {
      throw new Error(message);
    });
    const [resultSet] = await applyTimeout(execution, STATEMENT_TIMEOUT_MS, this.clock);
    return resultSet.rows.raw();
  }
}

import { Mutex } from 'async-mutex';
import type { AppDependencies } from '../platform/AppDependencies';
import type { SqlDriver } from '../platform/sql/SqlDriver';
import { migrateDatabase } from './migrations/migrateDatabase';
import { runTransaction } from './transaction';

const BUSY_TIMEOUT_MS = 3000;

export type SqlOperation<Result> = (sql: SqlDriver) => Promise<Result>;

type DatabaseDependencies = Pick<
  AppDependencies,
  'sqlDriver' | 'databaseFile' | 'backgroundTaskService'
>;

/**
 * Runs one operation at a time on the app's single connection, reads included, because a read
 * would otherwise see another operation's open transaction. The first operation migrates.
 */
export class Database {
  private readonly mutex = new Mutex();
  private readonly dependencies: DatabaseDependencies;
  private isMigrated = false;

  constructor(dependencies: DatabaseDependencies) {
    this.dependencies = dependencies;
  }

  read<Result>(operation: SqlOperation<Result>): Promise<Result> {
    return this.runExclusive(operation);
  }

  /** Commits if `operation` resolves and rolls back if it rejects. */
  write<Result>(operation: SqlOperation<Result>): Promise<Result> {
    return this.runExclusive(sql => runTransaction(sql, () => operation(sql)));
  }

  /** Keeps the current file under another name. The next operation creates an empty database. */
  archiveFile(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      this.isMigrated = false;
      await this.dependencies.databaseFile.archive();
    });
  }

  private runExclusive<Result>(operation: SqlOperation<Result>): Promise<Result> {
    const { sqlDriver, backgroundTaskService } = this.dependencies;
    return backgroundTaskService.runWithoutSuspension(() =>
      this.mutex.runExclusive(async () => {
        if (!this.isMigrated) {
          await sqlDriver.execute(`PRAGMA busy_timeout = ${BUSY_TIMEOUT_MS}`);
          await sqlDriver.execute('PRAGMA foreign_keys = ON');
          await migrateDatabase(sqlDriver);
          this.isMigrated = true;
        }
        return operation(sqlDriver);
      }),
    );
  }
}

import type { SqlDriver, SqlValue } from '../../../src/platform/sql/SqlDriver';
import { getErrorMessage } from '../../../src/utils/errors';

type Callback = (result: unknown) => void;

interface Statement {
  sql: string;
  params: SqlValue[];
}

/** The native half of react-native-sqlite-storage, over one `SqlDriver`. */
export class FakeSqliteModule {
  readonly openRequests: object[] = [];
  isOpen = false;
  /** Set it to make `open` fail. */
  openErrorMessage: string | null = null;
  /** SQLite reports an empty path for a temporary database. */
  filePath = '/databases/waylist.db';

  private readonly sqlDriver: SqlDriver;

  constructor(sqlDriver: SqlDriver) {
    this.sqlDriver = sqlDriver;
  }

  open(options: object, onSuccess: Callback, onError: Callback): void {
    const errorMessage = this.openErrorMessage;
    this.openRequests.push(options);
    this.isOpen = errorMessage === null;
    setImmediate(() => (errorMessage ? onError(errorMessage) : onSuccess('Database opened')));
  }

  close(_options: object, onSuccess: Callback): void {
    this.isOpen = false;
    setImmediate(() => onSuccess('database removed'));
  }

  backgroundExecuteSqlBatch(
    { executes }: { executes: Statement[] },
    onSuccess: Callback,
    onError: Callback,
  ): void {
    if (this.isOpen) {
      Promise.all(executes.map(statement => this.runStatement(statement))).then(onSuccess);
    } else {
      onError('database not open');
    }
  }

  private async runStatement({ sql, params }: Statement): Promise<object> {
    try {
      const rows =
        sql === 'PRAGMA database_list'
          ? [{ name: 'main', file: this.filePath }]
          : await this.sqlDriver.execute(sql, params);
      // Android omits `rows` from an empty result.
      return { type: 'success', result: rows.length > 0 ? { rows } : {} };
    } catch (error) {
      return { type: 'error', result: { message: getErrorMessage(error) } };
    }
  }
}

import initSqlJs, { type Database, type SqlJsConfig, type SqlJsStatic } from 'sql.js';
import type { DatabaseFile, SqlDriver, SqlValue } from '../../src/platform/sql/SqlDriver';

const MAX_PARAMETER_COUNT = 999;
const WRITE_STATEMENT = /^\s*(INSERT|UPDATE|DELETE)\s/i;
const UNSUPPORTED_SQL =
  /\b(ON CONFLICT.*\bDO|RETURNING|TRUE|FALSE|OVER ?\(|FILTER ?\(|json_\w+|iif|NULLS (FIRST|LAST)|(RENAME|DROP) COLUMN|SAVEPOINT)\b|;\s*$|^\s*--/is;

/** Real SQLite that binds parameters, and refuses statements, as the driver does on Android 8. */
export class FakeSqlDriver implements SqlDriver, DatabaseFile {
  readonly archivedFiles: Uint8Array[] = [];
  /** Runs before each statement. Throwing from it makes the statement fail. */
  onStatement: (statement: string) => void = () => {};

  private readonly sqlJs: SqlJsStatic;
  private database: Database;
  private loadedBytes: Uint8Array | undefined;

  constructor(sqlJs: SqlJsStatic, fileBytes?: Uint8Array) {
    this.sqlJs = sqlJs;
    this.database = new sqlJs.Database(fileBytes);
    this.loadedBytes = fileBytes;
  }

  async execute<Row>(statement: string, parameters: SqlValue[] = []): Promise<Row[]> {
    this.onStatement(statement);
    if (UNSUPPORTED_SQL.test(statement) || parameters.length > MAX_PARAMETER_COUNT) {
      throw new Error(
        `Android 8 cannot run this statement with ${parameters.length} parameters: ${statement}`,
      );
    }
    const boundParameters = WRITE_STATEMENT.test(statement)
      ? parameters
      : parameters.map(parameter => String(parameter ?? ''));
    const preparedStatement = this.database.prepare(statement, boundParameters);
    try {
      const rows: Row[] = [];
      while (preparedStatement.step()) {
        // On a device, the order of a row's keys is not the order of its columns.
        rows.push(
          Object.fromEntries(Object.entries(preparedStatement.getAsObject()).reverse()) as Row,
        );
      }
      return rows;
    } finally {
      preparedStatement.free();
    }
  }

  async archive(): Promise<void> {
    try {
      this.archivedFiles.push(this.database.export());
    } catch {
      // sql.js cannot export a file that SQLite cannot read. Nothing was written to such a file.
      this.archivedFiles.push(this.loadedBytes ?? new Uint8Array());
    }
    this.replaceFile();
  }

  /** Throws inside a transaction. sql.js reopens the connection, which resets its pragmas. */
  exportFile(): Uint8Array {
    const fileBytes = this.database.export();
    this.database.run('PRAGMA foreign_keys = ON');
    return fileBytes;
  }

  replaceFile(fileBytes?: Uint8Array): void {
    this.database.close();
    this.database = new this.sqlJs.Database(fileBytes);
    this.loadedBytes = fileBytes;
  }

  /** Makes every write fail as on a full disk, or work again. */
  setWritesFailing(isFailing: boolean): void {
    this.onStatement = statement => {
      if (isFailing && WRITE_STATEMENT.test(statement)) {
        throw new Error('database or disk is full');
      }
    };
  }
}

export async function createFakeSqlDriver(
  fileBytes?: Uint8Array,
  config?: SqlJsConfig,
): Promise<FakeSqlDriver> {
  return new FakeSqlDriver(await initSqlJs(config), fileBytes);
}

export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

/**
 * One SQLite connection. It opens on the first statement, and again after a failed open.
 *
 * Statements must run on Android 8, which has SQLite 3.18 and classifies a statement by its first
 * word. Outside INSERT, UPDATE and DELETE it binds every parameter as text and null as ''. So:
 * start a write with its verb, omit the semicolon, never bind null in a query, and CAST a
 * parameter that a query compares with an expression. Read rows by column name.
 */
export interface SqlDriver {
  execute<Row = SqlRow>(statement: string, parameters?: SqlValue[]): Promise<Row[]>;
}

export interface DatabaseFile {
  /** Closes the connection and renames the file, so that the next statement opens a new one. */
  archive(): Promise<void>;
}

import type { SqlDriver, SqlValue } from '../platform/sql/SqlDriver';
import { splitIntoChunks } from '../utils/arrays';

/** SQLITE_MAX_VARIABLE_NUMBER before SQLite 3.32. */
const MAX_PARAMETER_COUNT = 999;

/** Values by column name. The names come from the repositories, never from input. */
export type Columns = Record<string, SqlValue | boolean | undefined>;

function toSqlValue(value: Columns[string]): SqlValue {
  return typeof value === 'boolean' ? Number(value) : (value ?? null);
}

function listPlaceholders(parameterCount: number): string {
  return `(${Array(parameterCount).fill('?').join(', ')})`;
}

/** Inserts with as few statements as possible, because each one is a native round trip. */
export async function insertRows(
  sql: SqlDriver,
  tableName: string,
  rows: Columns[],
): Promise<void> {
  if (rows.length === 0) {
    return;
  }
  const columnNames = Object.keys(rows[0]);
  const placeholders = listPlaceholders(columnNames.length);
  for (const chunk of splitIntoChunks(rows, Math.floor(MAX_PARAMETER_COUNT / columnNames.length))) {
    await sql.execute(
      `INSERT INTO ${tableName} (${columnNames.join(', ')}) VALUES ${chunk.map(() => placeholders).join(', ')}`,
      chunk.flatMap(row => columnNames.map(columnName => toSqlValue(row[columnName]))),
    );
  }
}

/** Leaves a column whose value is undefined as it is, since a widget may have changed it. */
export async function updateRow(
  sql: SqlDriver,
  tableName: string,
  id: SqlValue,
  columns: Columns,
): Promise<void> {
  const entries = Object.entries(columns).filter(([, value]) => value !== undefined);
  if (entries.length === 0) {
    return;
  }
  const assignments = entries.map(([columnName]) => `${columnName} = ?`).join(', ');
  await sql.execute(`UPDATE ${tableName} SET ${assignments} WHERE id = ?`, [
    ...entries.map(([, value]) => toSqlValue(value)),
    id,
  ]);
}

/** Runs `selectStatement`, which has no WHERE clause, for the rows that have one of `ids`. */
export async function selectRowsByIds<Row>(
  sql: SqlDriver,
  selectStatement: string,
  ids: string[],
): Promise<Row[]> {
  const rows: Row[] = [];
  for (const chunk of splitIntoChunks([...new Set(ids)], MAX_PARAMETER_COUNT)) {
    rows.push(
      ...(await sql.execute<Row>(
        `${selectStatement} WHERE id IN ${listPlaceholders(chunk.length)}`,
        chunk,
      )),
    );
  }
  return rows;
}

import type { SqlDriver } from '../platform/sql/SqlDriver';
import { logError } from '../utils/errors';

export async function runTransaction<Result>(
  sql: SqlDriver,
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    await sql.execute('BEGIN IMMEDIATE');
    const result = await operation();
    await sql.execute('COMMIT');
    return result;
  } catch (error) {
    // ROLLBACK fails if no transaction is open, as after SQLITE_FULL. The first error is the cause.
    await sql.execute('ROLLBACK').catch(rollbackError => logError('ROLLBACK', rollbackError));
    throw error;
  }
}

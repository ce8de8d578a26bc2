import type { SqlDriver } from '../../platform/sql/SqlDriver';
import { NewerSchemaError } from '../databaseFailure';
import { runTransaction } from '../transaction';
import { MIGRATIONS, SCHEMA_VERSION } from './migrations';

/** Applies all outstanding migrations in one transaction, so a failure leaves the file as it was. */
export async function migrateDatabase(sql: SqlDriver): Promise<void> {
  const [{ user_version: storedVersion }] = await sql.execute<{ user_version: number }>(
    'PRAGMA user_version',
  );
  if (storedVersion > SCHEMA_VERSION) {
    throw new NewerSchemaError(
      `user_version must be at most ${SCHEMA_VERSION}, received ${storedVersion}`,
    );
  }
  if (storedVersion === SCHEMA_VERSION) {
    return;
  }
  await runTransaction(sql, async () => {
    for (const statement of MIGRATIONS.slice(storedVersion).flat()) {
      await sql.execute(statement);
    }
    await sql.execute(`PRAGMA user_version = ${SCHEMA_VERSION}`);
  });
}

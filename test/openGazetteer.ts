import { readFileSync } from 'node:fs';
import path from 'node:path';
import { GAZETTEER_FILE_NAME } from '../src/platform/placeLookup/gazetteerPlaceLookup';
import type { SqlDriver } from '../src/platform/sql/SqlDriver';
import { createFakeSqlDriver } from './fakes/FakeSqlDriver';

/** Opens an in-memory copy of the bundled gazetteer. */
export function openGazetteer(): Promise<SqlDriver> {
  const filePath = path.join(__dirname, '../assets/bundled', GAZETTEER_FILE_NAME);
  return createFakeSqlDriver(readFileSync(filePath));
}

import initSqlJs from 'sql.js';
import { UNITS_PER_DEGREE } from '../../src/platform/placeLookup/gazetteerQueries';
import type { GazetteerEntry } from './GazetteerEntry';
import { buildTokens } from './tokens';

// Android's SQLite has no FTS5, so a range scan of gazetteer_token serves prefix search.
const SCHEMA = `
  CREATE TABLE gazetteer_area (
    id INTEGER PRIMARY KEY,
    name TEXT NOT NULL,
    search_text TEXT NOT NULL
  );
  CREATE TABLE gazetteer_entry (
    id INTEGER PRIMARY KEY,
    name TEXT NOT NULL,
    kind TEXT NOT NULL,
    gazetteer_area_id INTEGER NOT NULL REFERENCES gazetteer_area,
    population INTEGER NOT NULL,
    latitude INTEGER NOT NULL,
    longitude INTEGER NOT NULL
  );
  CREATE INDEX gazetteer_entry_latitude ON gazetteer_entry (latitude);
  CREATE TABLE gazetteer_token (
    token TEXT NOT NULL,
    gazetteer_entry_id INTEGER NOT NULL REFERENCES gazetteer_entry,
    type TEXT NOT NULL,
    PRIMARY KEY (token, gazetteer_entry_id)
  ) WITHOUT ROWID;
`;

export async function buildDatabaseFile(entries: GazetteerEntry[]): Promise<Uint8Array> {
  const { Database } = await initSqlJs();
  const database = new Database();
  database.run(SCHEMA);
  const areaInsert = database.prepare('INSERT INTO gazetteer_area VALUES (?, ?, ?)');
  const entryInsert = database.prepare('INSERT INTO gazetteer_entry VALUES (?, ?, ?, ?, ?, ?, ?)');
  const tokenInsert = database.prepare('INSERT INTO gazetteer_token VALUES (?, ?, ?)');
  const areaIds = new Map<string, number>();
  // A reverse lookup reads a band of latitude, which this order keeps on adjacent pages.
  const sortedEntries = [...entries].sort((left, right) => left.latitude - right.latitude);

  database.run('BEGIN');
  for (const [entryId, entry] of sortedEntries.entries()) {
    const { name, kind, area, population } = entry;
    const areaId = areaIds.get(area.name) ?? areaIds.size;
    if (!areaIds.has(area.name)) {
      areaIds.set(area.name, areaId);
      areaInsert.run([areaId, area.name, area.searchText]);
    }
    const latitude = Math.round(entry.latitude * UNITS_PER_DEGREE);
    const longitude = Math.round(entry.longitude * UNITS_PER_DEGREE);
    entryInsert.run([entryId, name, kind, areaId, population, latitude, longitude]);
    for (const [token, type] of buildTokens(entry)) {
      tokenInsert.run([token, entryId, type]);
    }
  }
  database.run('COMMIT; VACUUM');
  return database.export();
}

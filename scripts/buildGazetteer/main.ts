import { GAZETTEER_FILE_NAME } from '../../src/platform/placeLookup/gazetteerPlaceLookup';
import { writeProjectFile } from '../writeProjectFile';
import { readAirports } from './airports';
import { buildDatabaseFile } from './database';
import { readSettlements } from './settlements';

async function main(): Promise<void> {
  const airports = readAirports();
  const airportCodes = new Set(airports.flatMap(airport => airport.aliases));
  const entries = [...readSettlements(airportCodes), ...airports];
  writeProjectFile(`assets/bundled/${GAZETTEER_FILE_NAME}`, await buildDatabaseFile(entries));
}

main();

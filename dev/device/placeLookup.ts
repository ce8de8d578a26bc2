import {
  createGazetteerPlaceLookup,
  GAZETTEER_FILE_NAME,
} from '../../src/platform/placeLookup/gazetteerPlaceLookup';
import type { PlaceLookup } from '../../src/platform/placeLookup/PlaceLookup';
import { FakePlaceLookup } from '../../test/fakes/FakePlaceLookup';
import { createFakeSqlDriver } from '../../test/fakes/FakeSqlDriver';
import { FIXED_PLACE_RESULTS } from '../sampleData/samplePlaces';
import { SQL_JS_CONFIG } from './database';
import { waitUntilCleared } from './deviceStore';

const fixedLookup = new FakePlaceLookup();
fixedLookup.records = FIXED_PLACE_RESULTS;

let gazetteerPromise: Promise<PlaceLookup> | undefined;

async function loadGazetteer(): Promise<PlaceLookup> {
  const response = await fetch(`/bundled/${GAZETTEER_FILE_NAME}`);
  const fileBytes = new Uint8Array(await response.arrayBuffer());
  return createGazetteerPlaceLookup(await createFakeSqlDriver(fileBytes, SQL_JS_CONFIG));
}

async function getGazetteer(): Promise<PlaceLookup> {
  await waitUntilCleared('lookupStall');
  gazetteerPromise ??= loadGazetteer();
  return gazetteerPromise;
}

/** The app's real gazetteer, preceded by a few fixed records. */
export const placeLookup: PlaceLookup = {
  async search(query, origin) {
    const gazetteer = await getGazetteer();
    return [...(await fixedLookup.search(query)), ...(await gazetteer.search(query, origin))];
  },
  async reverse(latitude, longitude) {
    const gazetteer = await getGazetteer();
    return gazetteer.reverse(latitude, longitude);
  },
};

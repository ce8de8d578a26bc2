import type { GeoPoint } from '../../src/domain/geo';
import type { PlaceResult } from '../../src/platform/placeLookup/PlaceLookup';

export interface GazetteerArea {
  name: string;
  searchText: string;
}

export interface GazetteerEntry extends GeoPoint {
  name: string;
  /** A transliteration of `name`, such as "Koeln" for "Köln". */
  asciiName?: string;
  /** Names in other languages, and codes. */
  aliases: string[];
  /** The city that an airport serves. */
  cityName?: string;
  kind: NonNullable<PlaceResult['kind']>;
  area: GazetteerArea;
  population: number;
}

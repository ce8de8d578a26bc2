import type { GeoPoint } from '../../domain/geo';

export interface PlaceResult extends GeoPoint {
  displayName: string;
  /** Region and country, such as "California, United States". */
  areaName?: string;
  kind?: 'town' | 'district' | 'airport';
}

export interface PlaceLookup {
  /** Matches word prefixes, ignoring case and accents. Results closer to `origin` rank higher. */
  search(query: string, origin?: GeoPoint): Promise<PlaceResult[]>;
  /** Returns a name for the point, such as "Near Mission District", or null if it has none. */
  reverse(latitude: number, longitude: number): Promise<string | null>;
}

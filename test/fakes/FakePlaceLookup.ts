import type { PlaceLookup, PlaceResult } from '../../src/platform/placeLookup/PlaceLookup';

export class FakePlaceLookup implements PlaceLookup {
  records: PlaceResult[] = [];
  reverseName: string | null = null;

  async search(query: string): Promise<PlaceResult[]> {
    return this.records.filter(({ displayName }) =>
      displayName.toLowerCase().includes(query.toLowerCase()),
    );
  }

  async reverse(): Promise<string | null> {
    return this.reverseName;
  }
}

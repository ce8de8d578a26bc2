import { decode } from 'pluscodes';
import type { GeoPoint } from '../geo';

// `decode` also accepts a short code and reads it as a full one, which is a wrong point.
const FULL_CODE = /^[2-9CFGHJMPQRVWX]{8}\+(?:[2-9CFGHJMPQRVWX]{2,7})?(?=$|[ ,])/i;
const SHORT_CODE = /(?:^| )(?:[2-9CFGHJMPQRVWX]{2}){2,3}\+[2-9CFGHJMPQRVWX]{2,3}(?=$|[ ,])/i;

/** Returns the centre of the full plus code that `text` starts with. */
export function parsePlusCode(text: string): GeoPoint | null {
  const match = FULL_CODE.exec(text);
  const area = match && decode(match[0].toUpperCase());
  return area && { latitude: area.latitude, longitude: area.longitude };
}

/** A short code is relative to a town, so it does not identify a point by itself. */
export function isShortPlusCode(text: string): boolean {
  return SHORT_CODE.test(text);
}

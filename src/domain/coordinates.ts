import { parseCoordinatePair } from './coordinates/coordinatePair';
import { parseGeoUri } from './coordinates/geoUri';
import { findLink } from './coordinates/link';
import { getLinkPlaceName, getLinkPoint, isShortLink } from './coordinates/mapLink';
import { isShortPlusCode, parsePlusCode } from './coordinates/plusCode';
import type { GeoPoint } from './geo';

const MAX_COORDINATE_TEXT_LENGTH = 2000;

/** Zero-width and text direction characters, which come along with text copied from a web page. */
const INVISIBLE_CHARACTERS = /[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;

export type CoordinateError = 'short-link' | 'out-of-range' | 'no-coordinates';
export type CoordinateInputHint = 'link-without-coordinates' | 'short-plus-code' | 'too-long';

function getVisibleText(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '').replace(/\s+/g, ' ').trim();
}

function validatePoint(point: GeoPoint | null): GeoPoint | { error: CoordinateError } {
  if (!point) {
    return { error: 'no-coordinates' };
  }
  const isInRange = Math.abs(point.latitude) <= 90 && Math.abs(point.longitude) <= 180;
  return isInRange ? point : { error: 'out-of-range' };
}

/** Reads a point from typed coordinates, a `geo:` URI, a full map link or a full plus code. */
export function parseCoordinates(text: string): GeoPoint | { error: CoordinateError } {
  if (text.length > MAX_COORDINATE_TEXT_LENGTH) {
    return { error: 'no-coordinates' };
  }
  const visibleText = getVisibleText(text);
  const geoUri = parseGeoUri(visibleText);
  if (geoUri) {
    return validatePoint(geoUri.point);
  }
  const link = findLink(visibleText);
  if (link) {
    return isShortLink(link) ? { error: 'short-link' } : validatePoint(getLinkPoint(link));
  }
  return validatePoint(parsePlusCode(visibleText) ?? parseCoordinatePair(visibleText));
}

/** Says why `parseCoordinates` gave `no-coordinates`. Null for ordinary text and other results. */
export function getCoordinateInputHint(text: string): CoordinateInputHint | null {
  if (text.length > MAX_COORDINATE_TEXT_LENGTH) {
    return 'too-long';
  }
  const result = parseCoordinates(text);
  if (!('error' in result) || result.error !== 'no-coordinates') {
    return null;
  }
  const visibleText = getVisibleText(text);
  if (parseGeoUri(visibleText) || findLink(visibleText)) {
    return 'link-without-coordinates';
  }
  return isShortPlusCode(visibleText) ? 'short-plus-code' : null;
}

/** Returns the label or search text of a `geo:` URI. Null if it has none or `url` is not one. */
export function getGeoQueryText(url: string): string | null {
  if (url.length > MAX_COORDINATE_TEXT_LENGTH) {
    return null;
  }
  return parseGeoUri(getVisibleText(url))?.text ?? null;
}

/** Returns the place name of the map link in `text`. Null if there is no link, or it has no name. */
export function getMapLinkName(text: string): string | null {
  const link = findLink(getVisibleText(text));
  return link && getLinkPlaceName(link);
}

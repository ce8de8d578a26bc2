import type { GeoPoint } from '../geo';
import { parseAngle, type Angle } from './angle';

const MAX_PAIR_LENGTH = 100;
const LABELLED_PAIR = /^LAT(?:ITUDE)?[:= ]+(.+?)[ ,;]+(?:LNG|LON|LONG|LONGITUDE)[:= ]+(.+)$/;
const PRICES_OR_TIMES = /^(?:\d+\.(?:00|15|25|30|45|50|75|95|\d9)(?:[,;] ?|$)){2}$/;

function normalizeNotation(text: string): string {
  return text
    .toUpperCase()
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´]/g, "'")
    .replace(/[″“”]|''/g, '"')
    .replace(/[−–]/g, '-')
    .replace(/，/g, ',')
    .replace(/^[([@ ]+|[)\]. ]+$/g, '')
    .replace(LABELLED_PAIR, '$1°; $2°')
    .replace(/°°/g, '°');
}

/** Tries every split, because a comma or a space can also be part of an angle. */
function listAnglePairs(text: string): [Angle, Angle][] {
  const pairs: [Angle, Angle][] = [];
  for (const separator of text.matchAll(/[ ,;/]+|(?<=[NSEW])|(?<![ ,;/])(?=[NSEW])/g)) {
    const first = parseAngle(text.slice(0, separator.index));
    const second = parseAngle(text.slice(separator.index + separator[0].length));
    if (first && second && isPlausiblePair(first, second, text)) {
      pairs.push([first, second]);
    }
  }
  return pairs;
}

/** Tells two plain numbers from house numbers, prices, sizes and times. */
function isPlausibleDecimalPair(first: Angle, second: Angle, text: string): boolean {
  if (!first.hasFraction || !second.hasFraction) {
    return /\.\d{4}/.test(text) && /[,;]/.test(text);
  }
  if (!text.includes('.')) {
    // With three digits, a decimal comma could be a thousands separator.
    return /,\d{4}/.test(text);
  }
  if (text.split(',').length > 2) {
    // With decimal points, a second comma means a third number.
    return false;
  }
  return /[+-]|\.\d{3}/.test(text) || (/[,;]/.test(text) && !PRICES_OR_TIMES.test(text));
}

function isPlausiblePair(first: Angle, second: Angle, text: string): boolean {
  const hasDegreeSign = text.includes('°');
  if (first.axis || second.axis) {
    const hasBothAxes = first.axis !== null && second.axis !== null && first.axis !== second.axis;
    // "50 N 100 W" is a street address in a grid city.
    return hasBothAxes && (hasDegreeSign || (first.hasFraction && second.hasFraction));
  }
  return hasDegreeSign
    ? first.hasFraction && second.hasFraction
    : isPlausibleDecimalPair(first, second, text);
}

/** Parses text that is two coordinates and nothing else. The range is not checked. */
export function parseCoordinatePair(text: string): GeoPoint | null {
  if (text.length > MAX_PAIR_LENGTH) {
    return null;
  }
  const pairs = listAnglePairs(normalizeNotation(text));
  if (pairs.length !== 1) {
    return null;
  }
  const [[first, second]] = pairs;
  return first.axis === 'longitude'
    ? { latitude: second.degrees, longitude: first.degrees }
    : { latitude: first.degrees, longitude: second.degrees };
}

import type { GeoPoint } from '../geo';
import { parseCoordinatePair } from './coordinatePair';
import { parsePlusCode } from './plusCode';

/** Latitude and longitude, then optionally an altitude or camera values such as `17z`. */
const DECIMAL_PAIR =
  /^([+-]?\d+(?:\.\d+)?) ?, ?([+-]?\d+(?:\.\d+)?)(?:,-?[\d.]+|(?:,-?[\d.]+[a-z])*)$/;
const TRAILING_LABEL = /^([^(]*)\((.*)\)$/;
const LEADING_LABEL = /^(.*)@([^@]*)$/;

export interface LocationValue {
  point: GeoPoint | null;
  /** The point's label, or the search text when there is no point. */
  text: string | null;
}

function parsePoint(text: string): GeoPoint | null {
  const pointText = text.replace(/^loc:/, '').trim();
  const match = DECIMAL_PAIR.exec(pointText);
  if (match) {
    return { latitude: Number(match[1]), longitude: Number(match[2]) };
  }
  return parseCoordinatePair(pointText) ?? parsePlusCode(pointText);
}

function splitLabel(value: string): { pointText: string; label: string } {
  const trailingMatch = TRAILING_LABEL.exec(value);
  if (trailingMatch?.[1]) {
    return { pointText: trailingMatch[1], label: trailingMatch[2] };
  }
  const leadingMatch = LEADING_LABEL.exec(value);
  return leadingMatch
    ? { pointText: leadingMatch[2], label: leadingMatch[1] }
    : { pointText: value, label: '' };
}

/** Parses a decoded part of a link: `point`, `point (label)`, `label@point` or search text. */
export function parseLocationValue(value: string): LocationValue {
  const { pointText, label } = splitLabel(value.trim());
  const point = parsePoint(pointText);
  return { point, text: (point ? label : value).trim() || null };
}

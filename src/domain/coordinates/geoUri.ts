import { decodeComponent, parseParameters } from './link';
import { parseLocationValue, type LocationValue } from './locationValue';

const GEO_URI = /^geo:\/{0,2}([^?]*)(?:\?(.*))?$/i;
const URI_PARAMETERS = /;[\w-]+(?:=[\w.-]*)?/g;
const OTHER_REFERENCE_SYSTEM = /;crs=(?!wgs84)/i;

/** Parses an RFC 5870 URI with Android's `q` and label extensions. Null if `uri` is not one. */
export function parseGeoUri(uri: string): LocationValue | null {
  const match = GEO_URI.exec(uri);
  if (!match) {
    return null;
  }
  const [, path, query = ''] = match;
  const pathValue = parseLocationValue(decodeComponent(path.replace(URI_PARAMETERS, '')));
  const queryValue = parseLocationValue(parseParameters(query).get('q') ?? '');

  // Android writes "0,0" when the URI has no point of its own.
  const isPlaceholder = pathValue.point?.latitude === 0 && pathValue.point.longitude === 0;
  const pathPoint = isPlaceholder || OTHER_REFERENCE_SYSTEM.test(path) ? null : pathValue.point;
  return { point: queryValue.point ?? pathPoint, text: queryValue.text ?? pathValue.text };
}

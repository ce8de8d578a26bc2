import type { GeoPoint } from '../geo';
import { decodeComponent, type Link } from './link';
import { parseLocationValue } from './locationValue';

const SHORT_LINK_PREFIXES = [
  'maps.app.goo.gl/',
  'goo.gl/maps/',
  'g.co/kgs/',
  'g.page/',
  'share.google/',
  'maps.apple/p/',
  'maps.apple.com/p/',
  'osm.org/go/',
  'openstreetmap.org/go/',
];
const GOOGLE_HOST = /^(?:maps\.)?google\.(?:com|(?:com?\.)?[a-z]{2})$/;
const APPLE_HOST = /^maps\.apple(?:\.com)?$/;
const OPENSTREETMAP_HOST = /^(?:openstreetmap|osm)\.org$/;
const GOOGLE_MARKER = /!3d(-?[\d.]+)!4d(-?[\d.]+)/g;
const GOOGLE_PLACE_SEGMENT = /\/maps\/place\/([^/@][^/=]*)(?:\/|$)/;

/** Parts of a link that may hold its point: markers first, then the viewport centre. */
type Candidates = (string | undefined)[];

function getDestination({ parameters }: Link): string | undefined {
  return parameters.get('destination') ?? parameters.get('daddr');
}

function listGoogleCandidates(link: Link): Candidates {
  const segments = link.path.split('/').map(decodeComponent);
  const lastSegment = segments.filter(segment => /^[^@][^=]*$/.test(segment)).at(-1);
  // The viewport of a route is centred between its ends, so only the destination counts.
  if (segments.includes('dir') || getDestination(link)) {
    return [getDestination(link) ?? lastSegment];
  }
  // Earlier markers are places that were viewed before the selected one.
  const marker = Array.from(decodeComponent(link.path).matchAll(GOOGLE_MARKER)).at(-1);
  return [
    marker && `${marker[1]},${marker[2]}`,
    ...['q', 'query'].map(name => link.parameters.get(name)),
    lastSegment,
    segments.find(segment => segment.startsWith('@')),
    ...['ll', 'center', 'viewpoint'].map(name => link.parameters.get(name)),
  ];
}

function listAppleCandidates(link: Link): Candidates {
  const destination = getDestination(link);
  return destination
    ? [destination]
    : ['coordinate', 'll', 'q', 'address', 'center'].map(name => link.parameters.get(name));
}

function listOpenStreetMapCandidates({ path, parameters }: Link): Candidates {
  if (path === '/directions') {
    return [parameters.get('to'), parameters.get('route')?.split(';')[1]];
  }
  return [
    [parameters.get('mlat'), parameters.get('mlon')].join(','),
    parameters.get('marker'),
    parameters.get('query'),
    [parameters.get('lat'), parameters.get('lon')].join(','),
    // The value is `zoom/latitude/longitude`.
    parameters.get('map')?.split('/').slice(1, 3).join(','),
  ];
}

function isGoogleMapsLink({ host, path }: Link): boolean {
  return GOOGLE_HOST.test(host) && (host.startsWith('maps.') || path.startsWith('/maps'));
}

function listCandidates(link: Link): Candidates {
  const { host, path } = link;
  if (isGoogleMapsLink(link)) {
    return listGoogleCandidates(link);
  }
  if (APPLE_HOST.test(host)) {
    return listAppleCandidates(link);
  }
  if (OPENSTREETMAP_HOST.test(host)) {
    return listOpenStreetMapCandidates(link);
  }
  return host === 'plus.codes' ? [path.slice(1).replace(/%2B/i, '+')] : [];
}

/** A short link has to be opened in a browser or a map app to reveal its point. */
export function isShortLink({ host, path }: Link): boolean {
  return SHORT_LINK_PREFIXES.some(prefix => `${host}${path}`.startsWith(prefix));
}

/** Other sites' links give null: some use the same parameter names with longitude first. */
export function getLinkPoint(link: Link): GeoPoint | null {
  const points = listCandidates(link).map(candidate => parseLocationValue(candidate ?? '').point);
  return points.find(point => point !== null) ?? null;
}

/** Returns the name in a Google or Apple link. Coordinates and place ids are not names. */
export function getLinkPlaceName(link: Link): string | null {
  if (!isGoogleMapsLink(link) && !APPLE_HOST.test(link.host)) {
    return null;
  }
  const candidates = [
    decodeComponent(GOOGLE_PLACE_SEGMENT.exec(link.path)?.[1] ?? ''),
    ...['name', 'q', 'query'].map(name => link.parameters.get(name)),
  ];
  const names = candidates.map(candidate => parseLocationValue(candidate ?? '').text);
  return names.find(name => name !== null && !name.startsWith('place_id:')) ?? null;
}

/** What a notification or a link opens. A destination never changes data. */
export type Destination =
  | { type: 'list' }
  | { type: 'quickAdd' }
  | { type: 'locationTask'; locationTaskId: string }
  | { type: 'geoUri'; uri: string };

/** Returns null for a URL that the app does not handle. */
export function parseDestination(url: string): Destination | null {
  if (url === 'waylist://list') {
    return { type: 'list' };
  }
  if (url === 'waylist://list/add') {
    return { type: 'quickAdd' };
  }
  return /^geo:/i.test(url) ? { type: 'geoUri', uri: url } : null;
}

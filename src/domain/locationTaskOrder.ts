import type { LocationTask } from './locationTask';

export function sortByPlaceName(locationTasks: LocationTask[]): LocationTask[] {
  const collator = new Intl.Collator('en-GB', { numeric: true });
  return [...locationTasks].sort((left, right) =>
    collator.compare(left.placeName, right.placeName),
  );
}

import { useEffect, useState } from 'react';
import { SECOND_MS } from '../../domain/duration';
import type { GeoPoint } from '../../domain/geo';
import { DEFAULT_PLACE_NAME } from '../../domain/locationTask';
import { useAppSelector } from '../../hooks/useAppStore';
import { useDependencies } from '../../hooks/useDependencies';
import { selectIsOnline } from '../../redux/slices/deviceSlice';
import { applyTimeout } from '../../utils/timeout';

const REVERSE_LOOKUP_TIMEOUT_MS = 3 * SECOND_MS;

/** Returns a name for `point`. Null until the first lookup has ended, and for a null `point`. */
export function useReverseLookup(point: GeoPoint | null): string | null {
  const { clock, placeLookup } = useDependencies();
  // Read once, so that a change of connectivity never renames the place.
  const [isOnline] = useState(useAppSelector(selectIsOnline));
  const [name, setName] = useState(isOnline ? null : DEFAULT_PLACE_NAME);

  useEffect(() => {
    let isLatest = true;
    if (point && isOnline) {
      applyTimeout(
        placeLookup.reverse(point.latitude, point.longitude),
        REVERSE_LOOKUP_TIMEOUT_MS,
        clock,
      )
        .catch(() => null)
        .then(result => isLatest && setName(result ?? DEFAULT_PLACE_NAME));
    }
    return () => {
      isLatest = false;
    };
  }, [clock, isOnline, placeLookup, point]);

  return point && name;
}

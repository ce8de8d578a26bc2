import { useEffect, useEffectEvent, useState } from 'react';
import { SECOND_MS } from '../../../domain/duration';
import type { GeoPoint } from '../../../domain/geo';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useDependencies } from '../../../hooks/useDependencies';
import type { PlaceResult } from '../../../platform/placeLookup/PlaceLookup';
import { selectIsOnline } from '../../../redux/slices/deviceSlice';
import { logError } from '../../../utils/errors';
import { applyTimeout } from '../../../utils/timeout';

const SEARCH_TIMEOUT_MS = 10 * SECOND_MS;

type SearchResponse = PlaceResult[] | 'pending' | 'unreachable';

interface PlaceSearch {
  response: SearchResponse;
  /** The previous response stays until the next one arrives, so the results do not flicker. */
  isStale: boolean;
}

/** A null `name` has no results. */
export function usePlaceSearch(name: string | null, origin: GeoPoint): PlaceSearch {
  const { clock, placeLookup } = useDependencies();
  const isOnline = useAppSelector(selectIsOnline);
  const [latest, setLatest] = useState<{ name: string; response: SearchResponse } | null>(null);

  // An effect event, so that panning the map does not reorder the results on screen.
  const requestResponse = useEffectEvent(async (searchText: string): Promise<SearchResponse> => {
    try {
      return await applyTimeout(placeLookup.search(searchText, origin), SEARCH_TIMEOUT_MS, clock);
    } catch (error) {
      logError('PlaceLookup.search', error);
      return 'unreachable';
    }
  });

  useEffect(() => {
    let isLatest = true;
    if (isOnline && name !== null) {
      requestResponse(name).then(response => isLatest && setLatest({ name, response }));
    }
    return () => {
      isLatest = false;
    };
  }, [isOnline, name]);

  if (name === null) {
    return { response: [], isStale: false };
  }
  return isOnline
    ? { response: latest?.response ?? 'pending', isStale: latest?.name !== name }
    : { response: 'unreachable', isStale: false };
}

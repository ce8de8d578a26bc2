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

type SearchReply = PlaceResult[] | 'pending' | 'unreachable';

interface PlaceSearch {
  reply: SearchReply;
  /** The previous reply stays until the next one arrives, so the results do not flicker. */
  isStale: boolean;
}

/** A null `name` has no results. */
export function usePlaceSearch(name: string | null, origin: GeoPoint): PlaceSearch {
  const { clock, placeLookup } = useDependencies();
  const isOnline = useAppSelector(selectIsOnline);
  const [latest, setLatest] = useState<{ name: string; reply: SearchReply } | null>(null);

  // An effect event, so that panning the map does not reorder the results on screen.
  const requestReply = useEffectEvent(async (searchText: string): Promise<SearchReply> => {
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
      requestReply(name).then(reply => isLatest && setLatest({ name, reply }));
    }
    return () => {
      isLatest = false;
    };
  }, [isOnline, name]);

  if (name === null) {
    return { reply: [], isStale: false };
  }
  return isOnline
    ? { reply: latest?.reply ?? 'pending', isStale: latest?.name !== name }
    : { reply: 'unreachable', isStale: false };
}

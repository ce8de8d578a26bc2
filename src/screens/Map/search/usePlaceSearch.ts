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

/** The previous reply stays until the next one arrives, so the results do not flicker. */
export function usePlaceSearch(name: string, origin: GeoPoint): SearchReply {
  const { clock, placeLookup } = useDependencies();
  const isOnline = useAppSelector(selectIsOnline);
  const [reply, setReply] = useState<SearchReply>('pending');

  // An effect event, so that panning the map does not reorder the results on screen.
  const requestReply = useEffectEvent(async (): Promise<SearchReply> => {
    try {
      return await applyTimeout(placeLookup.search(name, origin), SEARCH_TIMEOUT_MS, clock);
    } catch (error) {
      logError('PlaceLookup.search', error);
      return 'unreachable';
    }
  });

  useEffect(() => {
    let isLatest = true;
    if (isOnline) {
      requestReply().then(nextReply => isLatest && setReply(nextReply));
    }
    return () => {
      isLatest = false;
    };
  }, [isOnline, name]);

  return isOnline ? reply : 'unreachable';
}

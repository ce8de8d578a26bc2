import { useCallback, useEffect, useRef, useState, type RefObject } from 'react';
import type { MapRegion } from '../../domain/geo';
import { createMapRegion, DEFAULT_MAP_REGION, parseMapRegion } from '../../domain/mapRegion';
import { useAppSelector } from '../../hooks/useAppStore';
import { useDependencies } from '../../hooks/useDependencies';
import type { KeyValueStorage } from '../../platform/keyValueStorage/KeyValueStorage';
import type { MapViewHandle } from '../../platform/map/MapViewProps';
import { selectRecentPosition } from '../../redux/monitoringSelectors';
import { logError, logRejection } from '../../utils/errors';

export interface MapCamera {
  mapRef: RefObject<MapViewHandle | null>;
  /** Null until the last region is read. It outlives the map view, which is often unmounted. */
  region: MapRegion | null;
  /** Also stops following the user. */
  moveCamera(region: MapRegion): void;
  saveRegion(region: MapRegion): void;
  stopFollowingUser(): void;
}

async function readLastRegion(keyValueStorage: KeyValueStorage): Promise<MapRegion> {
  try {
    const json = await keyValueStorage.getItem('lastMapRegion');
    return json === null ? DEFAULT_MAP_REGION : parseMapRegion(json);
  } catch (error) {
    logError('readLastRegion', error);
    return DEFAULT_MAP_REGION;
  }
}

/** Starts at the last region, and follows the user's position until they choose what to look at. */
export function useMapCamera(): MapCamera {
  const { keyValueStorage } = useDependencies();
  const position = useAppSelector(selectRecentPosition);
  const mapRef = useRef<MapViewHandle>(null);
  const isFollowingUser = useRef(true);
  const [region, setRegion] = useState<MapRegion | null>(null);

  const saveRegion = useCallback(
    (nextRegion: MapRegion) => {
      setRegion(nextRegion);
      logRejection(
        'saveRegion',
        keyValueStorage.setItem('lastMapRegion', JSON.stringify(nextRegion)),
      );
    },
    [keyValueStorage],
  );

  const showRegion = useCallback(
    (nextRegion: MapRegion) => {
      saveRegion(nextRegion);
      mapRef.current?.moveToRegion(nextRegion);
    },
    [saveRegion],
  );

  const moveCamera = useCallback(
    (nextRegion: MapRegion) => {
      isFollowingUser.current = false;
      showRegion(nextRegion);
    },
    [showRegion],
  );

  useEffect(() => {
    readLastRegion(keyValueStorage).then(lastRegion => setRegion(current => current ?? lastRegion));
  }, [keyValueStorage]);

  useEffect(() => {
    if (position && isFollowingUser.current) {
      showRegion(createMapRegion(position));
    }
  }, [position, showRegion]);

  return {
    mapRef,
    region,
    moveCamera,
    saveRegion,
    stopFollowingUser() {
      isFollowingUser.current = false;
    },
  };
}

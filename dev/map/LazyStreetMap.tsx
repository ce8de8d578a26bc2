import { lazy, Suspense, useImperativeHandle, useState, type ReactNode } from 'react';
import type { MapViewProps } from '../../src/platform/map/MapViewProps';

const StreetMap = lazy(async () => ({ default: (await import('./StreetMap')).StreetMap }));

/** Loads MapLibre with the first map, and keeps a move that is requested in the meantime. */
export function LazyStreetMap({ ref, initialRegion, ...props }: MapViewProps): ReactNode {
  const [targetRegion, setTargetRegion] = useState(initialRegion);
  // A copy, so that a second move to the same region is not skipped.
  useImperativeHandle(ref, () => ({ moveToRegion: region => setTargetRegion({ ...region }) }), []);

  return (
    <Suspense fallback={<div data-busy />}>
      <StreetMap {...props} targetRegion={targetRegion} />
    </Suspense>
  );
}

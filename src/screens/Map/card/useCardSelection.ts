import { useEffect, useState } from 'react';
import type { LocationTask } from '../../../domain/locationTask';
import { createMapRegion } from '../../../domain/mapRegion';
import { useAppSelector } from '../../../hooks/useAppStore';
import { selectLocationTask } from '../../../redux/slices/locationTasksSlice';
import type { MapPadding } from '../MapOverlay';
import type { MapCamera } from '../useMapCamera';

interface Selection {
  locationTaskId: string;
  zoom: number | undefined;
}

interface CardSelection {
  /** Undefined if nothing is selected, or the selected location task was deleted. */
  selected: LocationTask | undefined;
  setSelection(selection: Selection | null): void;
}

/** Holds the location task whose card is open, and centres its pin in the map's uncovered area. */
export function useCardSelection({ moveCamera }: MapCamera, padding: MapPadding): CardSelection {
  const [selection, setSelection] = useState<Selection | null>(null);
  const selected = useAppSelector(state =>
    selectLocationTask(state, selection?.locationTaskId ?? null),
  );
  const { latitude, longitude } = selected ?? {};

  // The padding is a dependency because the card's height is known only after its layout.
  useEffect(() => {
    if (selection && latitude !== undefined && longitude !== undefined) {
      moveCamera(createMapRegion({ latitude, longitude }, selection.zoom));
    }
  }, [latitude, longitude, moveCamera, padding.bottom, padding.top, selection]);

  return { selected, setSelection };
}

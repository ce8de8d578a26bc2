import { useState } from 'react';
import type { GeoPoint } from '../../domain/geo';
import { createLocationTaskDraft, type LocationTaskDraft } from '../../domain/locationTask';
import { useDraft } from '../../hooks/useDraft';
import type { RootStackParams } from '../../navigation/routes';
import { useReverseLookup } from './useReverseLookup';

export interface DraftFieldProps {
  draft: LocationTaskDraft;
  onChange(fields: Partial<LocationTaskDraft>): void;
}

interface LocationTaskDraftState extends ReturnType<typeof useDraft<LocationTaskDraft>> {
  isNameLoading: boolean;
  movePin(point: GeoPoint): void;
}

/**
 * A new place that has no name takes one from its pin. That name is part of the initial draft,
 * so it neither counts as an edit nor replaces one.
 */
export function useLocationTaskDraft(
  params: RootStackParams['LocationTaskEdit'],
): LocationTaskDraftState {
  const [lookupPoint, setLookupPoint] = useState(
    'point' in params && !params.placeName ? params.point : null,
  );
  const lookupName = useReverseLookup(lookupPoint);
  const draftState = useDraft<LocationTaskDraft>(
    'point' in params
      ? createLocationTaskDraft(params.point, lookupName ?? params.placeName ?? '')
      : params.locationTask,
  );

  function movePin({ latitude, longitude }: GeoPoint): void {
    draftState.updateDraft({ latitude, longitude });
    if (lookupPoint) {
      setLookupPoint({ latitude, longitude });
    }
  }

  return { ...draftState, isNameLoading: lookupPoint !== null && lookupName === null, movePin };
}

import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { GeoPoint } from '../../domain/geo';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectRecentPosition } from '../../redux/monitoringSelectors';
import { selectConditions } from '../../redux/slices/deviceSlice';
import { requestPermission } from '../../redux/thunks/monitoringThunks';
import { checkPosition } from '../../redux/thunks/syncThunks';
import { logRejection } from '../../utils/errors';

export type PositionFailure = 'location-denied' | 'location-services-off' | 'no-fix';

export interface UserLocator {
  hasLocationAccess: boolean;
  /** Why the latest `locateUser` gave no position. Null again once one arrives. */
  failure: PositionFailure | null;
  /** Asks for foreground permission if it is missing, then for one position. */
  locateUser(): Promise<GeoPoint | null>;
  clearFailure(): void;
}

/** Also requests one position, without a prompt, each time the screen gains focus. */
export function useUserLocator(): UserLocator {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const conditions = useAppSelector(selectConditions);
  const recentPosition = useAppSelector(selectRecentPosition);
  const [hasFailed, setHasFailed] = useState(false);
  const hasLocationAccess = conditions !== null && conditions.locationAccess !== 'none';
  const canLocate = hasLocationAccess && conditions.locationServicesEnabled;

  useEffect(() => {
    if (isFocused && canLocate) {
      dispatch(checkPosition());
    }
  }, [canLocate, dispatch, isFocused]);

  useEffect(() => setHasFailed(false), [recentPosition]);

  async function locateUser(): Promise<GeoPoint | null> {
    setHasFailed(false);
    if (!hasLocationAccess) {
      await logRejection('requestPermission', dispatch(requestPermission('foregroundLocation')));
    }
    const position = await dispatch(checkPosition());
    setHasFailed(position === null);
    return position;
  }

  function getFailure(): PositionFailure {
    if (!hasLocationAccess) {
      return 'location-denied';
    }
    return canLocate ? 'no-fix' : 'location-services-off';
  }

  return {
    hasLocationAccess,
    failure: hasFailed ? getFailure() : null,
    locateUser,
    clearFailure: () => setHasFailed(false),
  };
}

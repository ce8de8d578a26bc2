import { useState } from 'react';
import { listBlockingConditions } from '../../domain/alertConditions';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useDependencies } from '../../hooks/useDependencies';
import type { Permission, PermissionResult } from '../../platform/permissions/PermissionService';
import { selectConditions } from '../../redux/slices/deviceSlice';
import { requestPermission } from '../../redux/thunks/monitoringThunks';
import { logError } from '../../utils/errors';
import { listMissingPermissions } from './permissionSteps';
import { getStepText, type StepPhase } from './stepText';

interface PermissionFlow {
  missingPermissions: Permission[];
  /** The current step. Once all are granted it is the last one, which shows as the screen closes. */
  permission: Permission;
  phase: StepPhase;
  title: string;
  message: string;
  isPrompting: boolean;
  showPrompt(): Promise<void>;
}

/** The step is derived from the device's conditions, so a grant in the settings advances it too. */
export function usePermissionFlow(): PermissionFlow {
  const dispatch = useAppDispatch();
  const { platform } = useDependencies().deviceInfo;
  const conditions = useAppSelector(selectConditions);
  const [results, setResults] = useState<Partial<Record<Permission, PermissionResult>>>({});
  const [isPrompting, setIsPrompting] = useState(false);

  const missingPermissions = listMissingPermissions(conditions);
  const [permission = 'notifications'] = missingPermissions;
  const isApproximate =
    conditions !== null && listBlockingConditions(conditions).includes('location-approximate');
  // iOS has no prompt that turns precise location on permanently.
  const result = isApproximate && platform === 'ios' ? 'blocked' : results[permission];
  const phase = result === 'denied' || result === 'blocked' ? result : 'explanation';

  async function showPrompt(): Promise<void> {
    setIsPrompting(true);
    const nextResult = await dispatch(requestPermission(permission)).catch(
      (error): PermissionResult => {
        logError(`requestPermission(${permission})`, error);
        return 'denied';
      },
    );
    setResults(previous => ({ ...previous, [permission]: nextResult }));
    setIsPrompting(false);
  }

  const text = getStepText(isApproximate ? 'preciseLocation' : permission, phase, platform);
  return { ...text, missingPermissions, permission, phase, isPrompting, showPrompt };
}

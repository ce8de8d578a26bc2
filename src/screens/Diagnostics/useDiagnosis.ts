import { useAppSelector } from '../../hooks/useAppStore';
import { useDependencies } from '../../hooks/useDependencies';
import { selectHasTimedReminder, selectMonitoringStatuses } from '../../redux/monitoringSelectors';
import { selectConditions } from '../../redux/slices/deviceSlice';
import { selectRefusedMonitoring } from '../../redux/slices/locationTasksSlice';
import { diagnoseAlerts, type Diagnosis } from './diagnosis';

/** Returns null until the device's conditions are first read. */
export function useDiagnosis(): Diagnosis | null {
  const { platform } = useDependencies().deviceInfo;
  const conditions = useAppSelector(selectConditions);
  const statuses = [...useAppSelector(selectMonitoringStatuses).values()];
  const refusal = useAppSelector(selectRefusedMonitoring)?.refusal ?? null;
  const hasTimedReminder = useAppSelector(selectHasTimedReminder);
  return (
    conditions && diagnoseAlerts({ platform, conditions, statuses, refusal, hasTimedReminder })
  );
}

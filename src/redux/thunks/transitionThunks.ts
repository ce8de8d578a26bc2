import { deleteLogEntries, listLogEntries } from '../../db/repositories/transitionLogRepository';
import { canPostNotifications } from '../../domain/alertConditions';
import type { TransitionLogEntry } from '../../domain/transitionLog';
import { trackDuration } from '../../services/analyticsService';
import { postUncommittedAlerts } from '../../services/locationAlertService';
import { readConditions } from '../../services/monitoringService';
import { syncNotifications } from '../../services/syncNotifications';
import { recordTransition } from '../../services/transitionService';
import { logError } from '../../utils/errors';
import type { AppThunk } from '../store';
import { writeData } from './dataThunks';
import { finishInterruptedRecovery } from './recoveryThunks';

/** Commits, posts, then acknowledges. If the process dies at any step, the next run completes it. */
export function handleQueuedTransitions(): AppThunk {
  return (dispatch, _getState, context) =>
    context.mutexes.transitions.runExclusive(async () => {
      const { geofenceService, clock } = context;
      const startMs = clock.getNowMs();
      const transitions = await geofenceService.listQueuedTransitions();
      if (transitions.length === 0) {
        return;
      }

      // Without the conditions, the system decides whether the alert shows.
      const conditions = await readConditions(context).catch(error =>
        logError('readConditions', error),
      );
      const canNotify = !conditions || canPostNotifications(conditions);
      try {
        await dispatch(finishInterruptedRecovery());
        for (const transition of transitions) {
          await dispatch(
            writeData((sql, nowMs) => recordTransition(sql, transition, canNotify, nowMs)),
          );
        }
      } catch (error) {
        await postUncommittedAlerts(context, transitions);
        throw error;
      }
      await syncNotifications(context, 'changed');
      await trackDuration(context, 'transition_handled', startMs);
      for (const transition of transitions) {
        await geofenceService.acknowledgeTransition(transition.id);
      }
    });
}

export function readTransitionLog(): AppThunk<TransitionLogEntry[]> {
  return (_dispatch, _getState, { database }) => database.read(listLogEntries);
}

export function clearTransitionLog(): AppThunk<unknown> {
  return writeData(async sql => {
    await deleteLogEntries(sql);
    return {};
  });
}

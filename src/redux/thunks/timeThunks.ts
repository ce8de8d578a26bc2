import { pruneLogEntries } from '../../db/repositories/transitionLogRepository';
import { trackDuration } from '../../services/analyticsService';
import { generateDueTasks } from '../../services/generatorService';
import { logError } from '../../utils/errors';
import { clockRead } from '../slices/appSlice';
import type { AppThunk } from '../store';
import { writeData } from './dataThunks';
import { syncChanges } from './syncThunks';

/**
 * Writes what the passing of time requires: generated tasks, and the expiry of log entries.
 * Never rejects, so that the list still opens on a full disk. The next run catches up.
 */
export function applyElapsedTime(): AppThunk {
  return async (dispatch, _getState, context) => {
    const startMs = context.clock.getNowMs();
    try {
      const { isBulk: hasGenerated } = await dispatch(
        writeData(async (sql, nowMs) => {
          await pruneLogEntries(sql, nowMs);
          return generateDueTasks(sql, nowMs);
        }),
      );
      if (hasGenerated) {
        context.widgetBridge.refresh();
        await trackDuration(context, 'schedule_generation', startMs);
      }
    } catch (error) {
      logError('applyElapsedTime', error);
    }
  };
}

/** Runs at `selectNextRefreshAt` while a screen is mounted. */
export function handleRefreshTimer(): AppThunk {
  return async (dispatch, _getState, { clock }) => {
    dispatch(clockRead(clock.getNowMs()));
    await dispatch(applyElapsedTime());
    await dispatch(syncChanges());
  };
}

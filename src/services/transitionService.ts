import uuid from 'react-native-uuid';
import {
  getLocationTask,
  listMonitoredLocationTasks,
  updateLocationTask,
} from '../db/repositories/locationTaskRepository';
import * as transitionLogRepository from '../db/repositories/transitionLogRepository';
import {
  canPostNotifications,
  canRegisterRegions,
  type AlertConditions,
} from '../domain/alertConditions';
import type { PositionFix } from '../domain/geo';
import { evaluateTransition, getInsideState } from '../domain/geofenceTransition';
import { getRelatedInstant, type LoggedOutcome } from '../domain/transitionLog';
import type { QueuedTransition } from '../platform/geofence/GeofenceService';
import type { SqlDriver } from '../platform/sql/SqlDriver';
import type { DataChange } from './appData';

/** Stores the new state, any pending alert and one log entry. A redelivery changes nothing. */
export async function recordTransition(
  sql: SqlDriver,
  transition: QueuedTransition,
  conditions: AlertConditions,
  nowMs: number,
): Promise<DataChange> {
  const { id, locationTaskId, type, occurredAt } = transition;
  const previous = await getLocationTask(sql, locationTaskId);
  if (!previous || (await transitionLogRepository.hasLogEntry(sql, id))) {
    return {};
  }

  const result = evaluateTransition(previous, transition);
  let locationTask = result.locationTask;
  let outcome: LoggedOutcome = result.outcome;
  if (outcome === 'alerted' && !canPostNotifications(conditions)) {
    outcome = 'notifications-off';
    locationTask = {
      ...locationTask,
      lastAlertAt: previous.lastAlertAt,
      visitAlerted: false,
      pendingAlertAt: null,
    };
  }

  await updateLocationTask(sql, locationTaskId, locationTask);
  const relatedAt = getRelatedInstant(outcome, locationTask);
  await transitionLogRepository.insertLogEntry(sql, {
    id,
    locationTaskId,
    type,
    occurredAt,
    outcome,
    relatedAt,
  });
  await transitionLogRepository.pruneLogEntries(sql, nowMs);
  return { locationTaskIds: [locationTaskId] };
}

export interface PositionCheck {
  position: PositionFix;
  conditions: AlertConditions;
  /** The location tasks whose region has just been registered. */
  addedIds: string[];
}

/** Fills in unknown states from a position, and records the transitions that the system missed. */
export async function applyPosition(
  sql: SqlDriver,
  { position, conditions, addedIds }: PositionCheck,
  nowMs: number,
): Promise<DataChange> {
  const locationTaskIds: string[] = [];
  const locationTasks = canRegisterRegions(conditions) ? await listMonitoredLocationTasks(sql) : [];

  for (const locationTask of locationTasks) {
    const { id, insideState, lastTransitionAt } = locationTask;
    const measuredState = getInsideState(locationTask, position);
    const isOutdated =
      lastTransitionAt !== null &&
      position.measuredAt < lastTransitionAt &&
      lastTransitionAt <= nowMs;
    if (isOutdated || measuredState === 'unknown' || measuredState === insideState) {
      continue;
    }

    if (insideState !== 'unknown') {
      const type = measuredState === 'inside' ? 'enter' : 'exit';
      await recordTransition(
        sql,
        { id: uuid.v4(), locationTaskId: id, type, occurredAt: nowMs, position },
        conditions,
        nowMs,
      );
    } else if (measuredState === 'outside' || addedIds.includes(id)) {
      // In an older region the user may have just arrived, and `inside` would silence that entry.
      await updateLocationTask(sql, id, {
        insideState: measuredState,
        lastTransitionAt: position.measuredAt,
      });
    }
    locationTaskIds.push(id);
  }
  return { locationTaskIds };
}

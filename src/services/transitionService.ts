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
import {
  evaluateTransition,
  getInsideState,
  STATE_AFTER_TRANSITION,
} from '../domain/geofenceTransition';
import type { LocationTask } from '../domain/locationTask';
import { getRelatedInstant, type LoggedOutcome } from '../domain/transitionLog';
import type { QueuedTransition } from '../platform/geofence/GeofenceService';
import type { SqlDriver } from '../platform/sql/SqlDriver';
import type { DataChange } from './appData';

/** Stores the new state, any pending alert and one log entry. A redelivery changes nothing. */
export async function recordTransition(
  sql: SqlDriver,
  transition: QueuedTransition,
  canNotify: boolean,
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
  if (outcome === 'alerted' && !canNotify) {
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

/** The monitored location tasks as `recordTransition` would leave them. Writes nothing. */
export async function previewTransitions(
  sql: SqlDriver,
  transitions: QueuedTransition[],
): Promise<LocationTask[]> {
  const monitored = await listMonitoredLocationTasks(sql);
  const locationTasksById = new Map(monitored.map(locationTask => [locationTask.id, locationTask]));
  for (const transition of transitions) {
    const previous = locationTasksById.get(transition.locationTaskId);
    if (previous && !(await transitionLogRepository.hasLogEntry(sql, transition.id))) {
      locationTasksById.set(previous.id, evaluateTransition(previous, transition).locationTask);
    }
  }
  return [...locationTasksById.values()];
}

/** For a region that has missed transitions: a stale state would make the next alert a duplicate. */
export async function invalidateInsideState(sql: SqlDriver, locationTaskId: string): Promise<void> {
  const locationTask = await getLocationTask(sql, locationTaskId);
  if (locationTask && locationTask.insideState === STATE_AFTER_TRANSITION[locationTask.alertOn]) {
    await updateLocationTask(sql, locationTaskId, { insideState: 'unknown' });
  }
}

interface PositionCheck {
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
    const { id, alertOn, insideState, lastTransitionAt } = locationTask;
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
        canPostNotifications(conditions),
        nowMs,
      );
    } else if (measuredState !== STATE_AFTER_TRANSITION[alertOn]) {
      await updateLocationTask(sql, id, {
        insideState: measuredState,
        lastTransitionAt: position.measuredAt,
        deferredAlertAt: null,
        scheduledAlertAt: null,
      });
    } else if (addedIds.includes(id)) {
      // In an older region the transition may be on its way, and would become a duplicate.
      await updateLocationTask(sql, id, {
        insideState: measuredState,
        lastTransitionAt: position.measuredAt,
      });
    }
    locationTaskIds.push(id);
  }
  return { locationTaskIds };
}

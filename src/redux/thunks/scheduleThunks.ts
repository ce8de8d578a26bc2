import uuid from 'react-native-uuid';
import type { ScheduleDraft } from '../../domain/schedule';
import * as scheduleService from '../../services/scheduleService';
import type { AppThunk } from '../store';
import { commitChange } from './syncThunks';

export function addSchedule(draft: ScheduleDraft): AppThunk<unknown> {
  return commitChange((sql, nowMs) => scheduleService.addSchedule(sql, uuid.v4(), draft, nowMs));
}

/** For quick add, where `draft.startDate` is the first occurrence. */
export function addScheduleWithUndo(draft: ScheduleDraft): AppThunk<unknown> {
  return commitChange(async (sql, nowMs) => {
    const scheduleId = uuid.v4();
    const change = await scheduleService.addSchedule(sql, scheduleId, draft, nowMs);
    return {
      ...change,
      undoableChange: { type: 'addedSchedule', scheduleId, firstDate: draft.startDate },
    };
  });
}

/** `changes` holds only the edited fields, such as `{ active: false }` from the switch. */
export function editSchedule(
  scheduleId: string,
  changes: Partial<ScheduleDraft>,
): AppThunk<unknown> {
  return commitChange((sql, nowMs) =>
    scheduleService.editSchedule(sql, scheduleId, changes, nowMs),
  );
}

export function deleteSchedule(scheduleId: string): AppThunk<unknown> {
  return commitChange(sql => scheduleService.deleteSchedule(sql, scheduleId));
}

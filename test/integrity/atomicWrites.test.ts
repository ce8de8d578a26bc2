import { DAY_MS } from '../../src/domain/duration';
import { createLocationTaskDraft } from '../../src/domain/locationTask';
import { writeData } from '../../src/redux/thunks/dataThunks';
import {
  addLocationTask,
  deleteLocationTask,
  editLocationTask,
} from '../../src/redux/thunks/locationTaskThunks';
import { addSchedule, deleteSchedule, editSchedule } from '../../src/redux/thunks/scheduleThunks';
import { editSettings } from '../../src/redux/thunks/settingsThunks';
import * as taskThunks from '../../src/redux/thunks/taskThunks';
import { clearTransitionLog } from '../../src/redux/thunks/transitionThunks';
import { undoChange } from '../../src/redux/thunks/undoThunks';
import { generateDueTasks } from '../../src/services/generatorService';
import { applyNotificationAction } from '../../src/services/notificationActionService';
import { applyPosition, recordTransition } from '../../src/services/transitionService';
import {
  buildConditions,
  buildLocationTask,
  buildSchedule,
  buildTask,
  buildTasks,
  buildTransition,
  LINKED_TASK_ID,
  LOCATION_TASK_ID,
  NOW,
  OUTSIDE_POSITION,
  POST_OFFICE_POINT,
} from '../factories';
import { startApp } from '../fakeDevice';
import { expectAtomicity } from '../statementFailures';
import { deliverTransition } from '../storeActions';

const ALERT_TARGET = {
  type: 'locationTask',
  locationTaskId: LOCATION_TASK_ID,
  taskIds: [LINKED_TASK_ID, 'A'],
};
const EXIT = { ...buildTransition({ type: 'exit' }), id: 'exit' };
const POSITION_CHECK = { position: OUTSIDE_POSITION, conditions: buildConditions(), addedIds: [] };

/** An app with a row in every table, and a deletion that can be undone. */
async function startPopulatedApp() {
  const app = await startApp({
    tasks: [...buildTasks(['A', 'B', 'Deleted']), buildTask({ done: true, sortOrder: 9 })],
    locationTasks: [buildLocationTask()],
    schedules: [buildSchedule()],
  });
  await deliverTransition(app);
  await app.store.dispatch(taskThunks.deleteTask('Deleted'));
  return app;
}

test.each([
  ['adding a task', taskThunks.addTask({ title: 'New' })],
  ['adding a list', taskThunks.addTasksWithUndo([{ title: 'Milk' }, { title: 'Eggs' }])],
  ['editing a linked task', taskThunks.editTask(LINKED_TASK_ID, { title: 'Post letter' })],
  ['completing a linked task', taskThunks.setTaskDone(LINKED_TASK_ID, true)],
  ['moving a task', taskThunks.moveTask('A', 'B')],
  ['deleting a linked task', taskThunks.deleteTask(LINKED_TASK_ID)],
  ['undoing a deletion', undoChange()],
  ['clearing done tasks', taskThunks.clearDoneTasks()],
  ['adding a location task', addLocationTask(createLocationTaskDraft(POST_OFFICE_POINT, 'Bakery'))],
  [
    'editing a location task',
    editLocationTask(LOCATION_TASK_ID, { details: 'Stamps', radiusM: 300 }),
  ],
  ['deleting a location task', deleteLocationTask(LOCATION_TASK_ID)],
  ['adding a schedule', addSchedule(buildSchedule({ weekdays: [5] }))],
  ['editing a schedule', editSchedule('schedule-1', { weekdays: [5] })],
  ['deleting a schedule', deleteSchedule('schedule-1')],
  ['generating tasks', writeData(sql => generateDueTasks(sql, NOW + 9 * DAY_MS))],
  ['recording a transition', writeData(sql => recordTransition(sql, EXIT, true, NOW))],
  ['applying a position', writeData(sql => applyPosition(sql, POSITION_CHECK, NOW))],
  ['Done', writeData(sql => applyNotificationAction(sql, 'done', ALERT_TARGET, NOW))],
  ['Snooze', writeData(sql => applyNotificationAction(sql, 'snooze', ALERT_TARGET, NOW))],
  ['clearing the transition log', clearTransitionLog()],
  ['editing the settings', editSettings({ soundId: 'harp' })],
])('%s is all or nothing, whichever statement fails', (_description, thunk) =>
  expectAtomicity(startPopulatedApp, app => app.store.dispatch(thunk)),
);

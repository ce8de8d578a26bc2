import { z } from 'zod/v3';
import { getMaxDayOfMonth } from '../calendarDate';
import { MAX_RADIUS_M, MIN_RADIUS_M, TRANSITION_TYPES } from '../locationTask';
import {
  FREQUENCIES,
  LAST_DAY_OF_MONTH,
  MAX_INTERVAL,
  type Occurrence,
  type Schedule,
} from '../schedule';
import { ACCENTS, SOUND_IDS, THEME_MODES, VIBRATION_PATTERNS, type Settings } from '../settings';
import { TASK_SOURCES, type Task } from '../task';
import { sanitizeLine, sanitizeText } from '../text';
import { DETAILS_RULE, NOTE_RULE, PLACE_NAME_RULE, TITLE_RULE } from '../textLimits';
import type { BackupLocationTask } from './backup';
import {
  createRangeSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
  localDateTimeSchema,
  startDateSchema,
  timeSchema,
  weekdaysSchema,
} from './fieldSchemas';

/** Beyond it, a double is too coarse to hold a sort order between two neighbours. */
const MAX_SORT_ORDER = 1_000_000_000;

export const taskSchema: z.ZodType<Task> = z
  .object({
    id: idSchema,
    title: createTextSchema(TITLE_RULE, sanitizeLine),
    note: createTextSchema(NOTE_RULE, sanitizeText),
    done: z.boolean(),
    doneAt: instantSchema.nullable(),
    dueDate: dateSchema.nullable(),
    reminderTime: timeSchema.nullable(),
    reminderSnoozedUntil: instantSchema.nullable(),
    sortOrder: createRangeSchema(-MAX_SORT_ORDER, MAX_SORT_ORDER),
    source: z.enum(TASK_SOURCES),
    scheduleId: idSchema.nullable(),
    locationTaskId: idSchema.nullable(),
    occurrenceDate: dateSchema.nullable(),
    createdAt: instantSchema,
    updatedAt: instantSchema,
  })
  .refine(task => task.done === (task.doneAt !== null), {
    path: ['doneAt'],
    message: 'must be set for a done task and empty for an open one',
  })
  .refine(task => task.reminderTime === null || task.dueDate !== null, {
    path: ['dueDate'],
    message: 'must be set when there is a reminder time',
  })
  .refine(task => task.source !== 'location' || task.locationTaskId !== null, {
    path: ['locationTaskId'],
    message: 'must be set for a place reminder',
  });

export const locationTaskSchema: z.ZodType<BackupLocationTask> = z
  .object({
    id: idSchema,
    placeName: createTextSchema(PLACE_NAME_RULE, sanitizeLine),
    details: createTextSchema(DETAILS_RULE, sanitizeText),
    latitude: createRangeSchema(-90, 90),
    longitude: createRangeSchema(-180, 180),
    radiusM: createRangeSchema(MIN_RADIUS_M, MAX_RADIUS_M).int(),
    monitoring: z.boolean(),
    monitoringAutoStopped: z.boolean(),
    alertOn: z.enum(TRANSITION_TYPES),
    activeFromDate: startDateSchema.nullable(),
    activeWeekdays: weekdaysSchema.refine(weekdays => weekdays.length > 0, 'must name a day'),
    activeStartTime: timeSchema.nullable(),
    activeEndTime: timeSchema.nullable(),
    createdAt: instantSchema,
    updatedAt: instantSchema,
  })
  .refine(({ activeStartTime, activeEndTime }) => !activeStartTime === !activeEndTime, {
    path: ['activeEndTime'],
    message: 'must be set when there is a start time and empty when there is none',
  });

export const scheduleSchema: z.ZodType<Schedule> = z
  .object({
    id: idSchema,
    title: createTextSchema(TITLE_RULE, sanitizeLine),
    note: createTextSchema(NOTE_RULE, sanitizeText),
    frequency: z.enum(FREQUENCIES),
    weekdays: weekdaysSchema,
    dayOfMonth: z
      .number()
      .int()
      .refine(
        day => day === LAST_DAY_OF_MONTH || (day >= 1 && day <= 31),
        `must be between 1 and 31, or ${LAST_DAY_OF_MONTH} for the last day`,
      ),
    month: createRangeSchema(1, 12).int().nullable(),
    interval: createRangeSchema(1, MAX_INTERVAL).int(),
    startDate: startDateSchema,
    addTime: timeSchema,
    active: z.boolean(),
    notify: z.boolean(),
    lastGeneratedDate: dateSchema.nullable(),
    createdAt: instantSchema,
  })
  .refine(({ frequency, weekdays }) => frequency !== 'weekly' || weekdays.length > 0, {
    path: ['weekdays'],
    message: 'must name a day for a weekly task',
  })
  .refine(({ frequency, month }) => frequency !== 'yearly' || month !== null, {
    path: ['month'],
    message: 'must be set for a yearly task',
  })
  .refine(
    ({ frequency, month, dayOfMonth }) =>
      frequency !== 'yearly' || month === null || dayOfMonth <= getMaxDayOfMonth(month),
    { path: ['dayOfMonth'], message: 'must exist in its month' },
  );

export const occurrenceSchema: z.ZodType<Occurrence> = z.object({
  scheduleId: idSchema,
  occurrenceDate: dateSchema,
  taskId: idSchema,
  visibleFrom: localDateTimeSchema,
  visibleUntil: localDateTimeSchema,
  generatedAt: instantSchema,
});

export const settingsSchema: z.ZodType<Settings> = z.object({
  soundId: z.enum(SOUND_IDS),
  vibrationPattern: z.enum(VIBRATION_PATTERNS),
  widgetShowDone: z.boolean(),
  analyticsEnabled: z.boolean(),
  themeMode: z.enum(THEME_MODES),
  accent: z.enum(ACCENTS),
});

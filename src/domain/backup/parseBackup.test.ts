import { buildBackup, buildGeneratedTask, buildOccurrence } from '../../../test/backupFactories';
import {
  buildLinkedTask,
  buildLocationTask,
  buildSchedule,
  buildTask,
} from '../../../test/factories';
import { serializeBackup } from './backup';
import { parseBackup } from './parseBackup';

const BACKUP = buildBackup({
  tasks: [buildTask(), buildLinkedTask(), buildGeneratedTask('generated', '2027-01-02')],
  locationTasks: [buildLocationTask()],
  schedules: [buildSchedule()],
  occurrences: [buildOccurrence('generated', '2027-01-02')],
});
const TEXT = serializeBackup(BACKUP);

function editDocument(changes: object) {
  return JSON.stringify({ ...JSON.parse(TEXT), ...changes });
}

function editFirstItem(listName: string, changes: object) {
  const [firstItem, ...otherItems] = JSON.parse(TEXT)[listName];
  return editDocument({ [listName]: [{ ...firstItem, ...changes }, ...otherItems] });
}

function appendItem(listName: string, item: unknown) {
  return editDocument({ [listName]: [...JSON.parse(TEXT)[listName], item] });
}

function mapObjects(transform: (value: object) => object) {
  return JSON.stringify(JSON.parse(TEXT), (_key, value) =>
    value && typeof value === 'object' && !Array.isArray(value) ? transform(value) : value,
  );
}

test('reads back the tasks that were written', () => {
  expect(parseBackup(TEXT).tasks).toEqual(BACKUP.tasks);
});

test('writes no alert state', () => {
  expect(JSON.parse(TEXT).locationTasks[0]).not.toHaveProperty('insideState');
});

test('counts an emoji as one character', () => {
  const title = '🥛'.repeat(200);

  expect(parseBackup(editFirstItem('tasks', { title })).tasks[0].title).toBe(title);
});

test.each([
  ['a byte-order mark', `\uFEFF${TEXT}`],
  ['CRLF', TEXT.replaceAll('\n', '\r\n')],
  ['an ISO date and time', editFirstItem('occurrences', { visibleFrom: '2027-01-02T00:00' })],
  ['no spacing', editDocument({})],
  ['another key order', mapObjects(value => Object.fromEntries(Object.entries(value).reverse()))],
  ['unknown fields', mapObjects(value => ({ ...value, priority: 1 }))],
])('gives the same result with %s', (_name, text) => {
  expect(parseBackup(text)).toEqual(parseBackup(TEXT));
});

test.each([
  ['This file is empty.', ' \n'],
  ['This file is cut short or damaged.', TEXT.slice(0, -40)],
  ['This file is cut short or damaged.', `// My list\n${TEXT}`],
  ['This file isn’t a Waylist backup.', '{"items": []}'],
  ['This file isn’t a Waylist backup.', 'title,note\nBuy milk,'],
  ['made by a newer version of Waylist', editDocument({ version: 2, tasks: {} })],
  ['the version must be a number, but it is “1”', editDocument({ version: '1' })],
  ['In this backup, the list of tasks is missing.', editDocument({ tasks: undefined })],
  ['the colour must be one of', editDocument({ settings: { ...BACKUP.settings, accent: 'red' } })],
  ['In task 4, the entry must be a group of fields', appendItem('tasks', 'Tea')],
])('refuses a file with "%s"', (expectedMessage, text) => {
  expect(() => parseBackup(text)).toThrow(expectedMessage);
});

test('names the item, the field, the rule and the value', () => {
  expect(() => parseBackup(editFirstItem('locationTasks', { radiusM: 12 }))).toThrow(
    'In place 1 (“Post Office”), the radius must be between 50 and 2,000, but it is 12.',
  );
});

test.each([
  ['tasks', { id: '__proto__' }, 'the ID must be one that Waylist made'],
  ['tasks', { title: ' ' }, 'the title must be filled in, but it is empty'],
  ['tasks', { title: 'a'.repeat(201) }, 'at most 200 characters, but it is 201 characters long'],
  ['tasks', { note: undefined }, 'the note is missing'],
  ['tasks', { done: 'yes' }, 'the tick must be true or false'],
  ['tasks', { done: true }, 'the time of ticking must be set for a done task'],
  ['tasks', { dueDate: '2027-02-29' }, 'the due date must be a real date'],
  ['tasks', { reminderTime: '24:00' }, 'the reminder time must be a time from 00:00 to 23:59'],
  ['tasks', { reminderTime: '09:00' }, 'the due date must be set when there is a reminder time'],
  ['tasks', { source: 'location' }, 'the place must be set for a place reminder'],
  ['tasks', { sortOrder: 1e300 }, 'the position in the list must be between'],
  ['tasks', { createdAt: 9e15 }, 'the time of creation must be before the year 9999'],
  ['tasks', { locationTaskId: 'other' }, 'The place that task 1 (“Buy milk”) belongs to is not in'],
  ['tasks', { scheduleId: 'other' }, 'The recurring task that task 1 (“Buy milk”) belongs to'],
  ['locationTasks', { latitude: 91 }, 'the latitude must be between -90 and 90'],
  ['locationTasks', { radiusM: 150.5 }, 'the radius must be a whole number'],
  ['locationTasks', { activeWeekdays: [] }, 'the choice of weekdays must name a day'],
  ['locationTasks', { activeWeekdays: [1, 1] }, 'must name each day only once'],
  ['locationTasks', { activeStartTime: '09:00' }, 'the end time must be set'],
  ['schedules', { weekdays: [] }, 'must name a day for a weekly task'],
  ['schedules', { weekdays: [7] }, 'the choice of weekdays must be between 0 and 6, but it is 7'],
  ['schedules', { dayOfMonth: 0 }, 'the day of the month must be between 1 and 31'],
  ['schedules', { frequency: 'yearly' }, 'the month must be set for a yearly task'],
  ['schedules', { frequency: 'yearly', month: 2, dayOfMonth: 30 }, 'must exist in its month'],
  ['schedules', { interval: 0 }, 'the interval must be between 1 and 99'],
  ['schedules', { startDate: '9999-12-31' }, 'the start date must be between the years'],
  ['occurrences', { generatedAt: null }, 'the time it was added must be filled in'],
  ['occurrences', { scheduleId: 'other' }, 'The recurring task that past repeat 1'],
])('refuses one of the %s with %j', (listName, changes, expectedMessage) => {
  expect(() => parseBackup(editFirstItem(listName, changes))).toThrow(expectedMessage);
});

test.each([
  ['tasks', 'task 1 (“Buy milk”) and task 4 (“Tea”) have the same ID', buildTask({ title: 'Tea' })],
  ['tasks', 'both the main task of one place', buildLinkedTask({ id: 'other' })],
  ['tasks', 'one recurring task on the same date', buildGeneratedTask('other', '2027-01-02')],
  ['locationTasks', 'have the same ID', buildLocationTask()],
  ['schedules', 'have the same ID', buildSchedule()],
  ['occurrences', 'have the same task ID', buildOccurrence('generated', '2026-12-26')],
  ['occurrences', 'one recurring task on the same date', buildOccurrence('other', '2027-01-02')],
])('refuses a duplicate in %s with "%s"', (listName, expectedMessage, item) => {
  expect(() => parseBackup(appendItem(listName, item))).toThrow(expectedMessage);
});

import { z } from 'zod/v3';
import {
  BACKUP_APP_NAME,
  BACKUP_VERSION,
  BackupError,
  type Backup,
  type BackupItems,
} from './backup';
import { errorMap, instantSchema } from './fieldSchemas';
import { assertIntegrity } from './integrityChecks';
import {
  locationTaskSchema,
  occurrenceSchema,
  scheduleSchema,
  settingsSchema,
  taskSchema,
} from './itemSchemas';
import { describeIssue, describeItem, getProperty } from './problemMessages';

const OTHER_APP_MESSAGE = 'This file isn’t a Waylist backup.';
const DAMAGED_MESSAGE = 'This file is cut short or damaged. Copy or download it again.';

const versionSchema = z.object({ version: z.number().int().min(1, 'must be 1 or more') });

/** The items are parsed one by one, so that the first invalid one ends the work. */
const documentSchema = z.object({
  createdAt: instantSchema,
  settings: settingsSchema,
  tasks: z.array(z.unknown()),
  locationTasks: z.array(z.unknown()),
  schedules: z.array(z.unknown()),
  occurrences: z.array(z.unknown()),
});

/** Drops unknown fields. Throws a `BackupError` that names the first problem. */
export function parseBackup(text: string): Backup {
  // trim() also removes a byte-order mark.
  const json = parseJson(text.trim());
  if (getProperty(json, 'app') !== BACKUP_APP_NAME) {
    throw new BackupError(OTHER_APP_MESSAGE);
  }
  if (parseValue(versionSchema, json, () => 'this backup').version > BACKUP_VERSION) {
    throw new BackupError(
      'This backup was made by a newer version of Waylist. Update the app, then try again.',
    );
  }

  const document = parseValue(documentSchema, json, () => 'this backup');
  const parseItems = <Item>(listName: keyof BackupItems, schema: z.ZodType<Item>): Item[] =>
    document[listName].map((item, index) =>
      parseValue(schema, item, () => describeItem(listName, index, item)),
    );
  const backup = {
    ...document,
    tasks: parseItems('tasks', taskSchema),
    locationTasks: parseItems('locationTasks', locationTaskSchema),
    schedules: parseItems('schedules', scheduleSchema),
    occurrences: parseItems('occurrences', occurrenceSchema),
  };
  assertIntegrity(backup);
  return backup;
}

function parseJson(text: string): unknown {
  if (text === '') {
    throw new BackupError('This file is empty. Copy or download it again.');
  }
  try {
    return JSON.parse(text);
  } catch {
    const resemblesBackup = text.startsWith('{') || text.includes(`"${BACKUP_APP_NAME}"`);
    throw new BackupError(resemblesBackup ? DAMAGED_MESSAGE : OTHER_APP_MESSAGE);
  }
}

function parseValue<Value>(
  schema: z.ZodType<Value>,
  input: unknown,
  describeSubject: () => string,
): Value {
  const result = schema.safeParse(input, { errorMap });
  if (!result.success) {
    const problem = describeIssue(result.error.issues[0], input);
    throw new BackupError(`In ${describeSubject()}, ${problem}.`);
  }
  return result.data;
}

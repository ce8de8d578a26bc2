import { BackupError, getOccurrenceKey, type BackupItems } from './backup';
import { describeItem } from './problemMessages';

/** A null key is exempt, as it is from a constraint in SQL. */
type KeyGetter<ListName extends keyof BackupItems> = (
  item: BackupItems[ListName][number],
) => string | null;

/** Throws a `BackupError` for the first item that breaks a unique or foreign key of the schema. */
export function assertIntegrity(items: BackupItems): void {
  assertUnique(items, 'tasks', task => task.id, 'have the same ID');
  assertUnique(items, 'locationTasks', locationTask => locationTask.id, 'have the same ID');
  assertUnique(items, 'schedules', schedule => schedule.id, 'have the same ID');
  assertUnique(items, 'occurrences', occurrence => occurrence.taskId, 'have the same task ID');
  assertUnique(
    items,
    'tasks',
    task => (task.source === 'location' ? task.locationTaskId : null),
    'are both the main task of one place',
  );
  assertReferences(items, 'tasks', task => task.locationTaskId, items.locationTasks, 'place');
  for (const listName of ['tasks', 'occurrences'] as const) {
    assertUnique(items, listName, getOccurrenceKey, 'are one recurring task on the same date');
    assertReferences(items, listName, item => item.scheduleId, items.schedules, 'recurring task');
  }
}

function assertUnique<ListName extends keyof BackupItems>(
  items: BackupItems,
  listName: ListName,
  getKey: KeyGetter<ListName>,
  cause: string,
): void {
  const indexByKey = new Map<string | null, number>();
  items[listName].forEach((item, index) => {
    const key = getKey(item);
    const firstIndex = indexByKey.get(key);
    if (key !== null && firstIndex !== undefined) {
      const firstItem = describeItem(listName, firstIndex, items[listName][firstIndex]);
      const secondItem = describeItem(listName, index, item);
      throw new BackupError(`In this backup, ${firstItem} and ${secondItem} ${cause}.`);
    }
    indexByKey.set(key, index);
  });
}

function assertReferences<ListName extends keyof BackupItems>(
  items: BackupItems,
  listName: ListName,
  getParentId: KeyGetter<ListName>,
  parents: { id: string }[],
  parentNoun: string,
): void {
  const parentIds = new Set(parents.map(parent => parent.id));
  items[listName].forEach((item, index) => {
    const parentId = getParentId(item);
    if (parentId !== null && !parentIds.has(parentId)) {
      const subject = describeItem(listName, index, item);
      throw new BackupError(`The ${parentNoun} that ${subject} belongs to is not in this backup.`);
    }
  });
}

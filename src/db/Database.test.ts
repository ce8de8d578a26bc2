import { buildTask, buildTasks } from '../../test/factories';
import { createFakeDevice } from '../../test/fakeDevice';
import { expectAtomicity } from '../../test/statementFailures';
import { Database } from './Database';
import { getDatabaseFailure } from './databaseFailure';
import { insertTasks, listOpenTasks } from './repositories/taskRepository';

test('keeps the data when the database is opened again', async () => {
  const tasks = buildTasks(['Buy milk']);
  const device = await createFakeDevice({ tasks });

  expect(await new Database(device).read(listOpenTasks)).toEqual(tasks);
});

test('a read never sees a write that is later rolled back', async () => {
  const database = new Database(await createFakeDevice());

  const [, readResult] = await Promise.allSettled([
    database.write(async sql => {
      await insertTasks(sql, [buildTask()]);
      throw new Error('disk I/O error');
    }),
    database.read(listOpenTasks),
  ]);

  expect(readResult).toEqual({ status: 'fulfilled', value: [] });
});

test('migration is all or nothing, whichever statement fails', () =>
  expectAtomicity(createFakeDevice, device => new Database(device).read(async () => {})));

test('reports a database from a newer version', async () => {
  const device = await createFakeDevice();
  await device.sqlDriver.execute('PRAGMA user_version = 99');

  const failure = await new Database(device).read(listOpenTasks).catch(getDatabaseFailure);

  expect(failure).toBe('newer-version');
});

test('reports a file that is not a database as corrupt', async () => {
  const device = await createFakeDevice();
  device.sqlDriver.replaceFile(new Uint8Array(4096).fill(7));

  const failure = await new Database(device).read(listOpenTasks).catch(getDatabaseFailure);

  expect(failure).toBe('corrupt');
});

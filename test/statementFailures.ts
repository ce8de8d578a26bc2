import { allowLoggedErrors, waitUntilIdle, type FakeDevice } from './fakeDevice';

const USER_DATA_TABLES = [
  'task',
  'location_task',
  'schedule',
  'occurrence',
  'settings',
  'transition_log',
];
const UUID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

/** The schema version and every row of user data, with random ids masked. */
async function dumpDatabase({ sqlDriver }: FakeDevice): Promise<string[]> {
  const schemaRows = await sqlDriver.execute<{ name: string }>('SELECT name FROM sqlite_master');
  const rows: unknown[] = [...schemaRows, ...(await sqlDriver.execute('PRAGMA user_version'))];
  for (const { name } of schemaRows.filter(row => USER_DATA_TABLES.includes(row.name))) {
    rows.push(...(await sqlDriver.execute(`SELECT * FROM ${name}`)));
  }
  return rows.map(row => JSON.stringify(row).replace(UUID, 'uuid')).sort();
}

async function runWithFailure<Device extends FakeDevice>(
  device: Device,
  runOperation: (device: Device) => Promise<unknown>,
  failingIndex: number | null,
) {
  let statementCount = 0;
  device.sqlDriver.onStatement = () => {
    if (statementCount++ === failingIndex) {
      throw new Error('disk I/O error');
    }
  };
  const [{ status }] = await Promise.allSettled([runOperation(device)]);
  await waitUntilIdle();
  device.sqlDriver.onStatement = () => {};
  return { status, statementCount, dump: await dumpDatabase(device) };
}

/**
 * Runs the operation on a new device once per SQL statement, with that statement failing. If the
 * operation rejects, the data must be as before. If it resolves, the data must be complete.
 */
export async function expectAtomicity<Device extends FakeDevice>(
  createDevice: () => Promise<Device>,
  runOperation: (device: Device) => Promise<unknown>,
): Promise<void> {
  const referenceDevice = await createDevice();
  const dumpBefore = await dumpDatabase(referenceDevice);
  const complete = await runWithFailure(referenceDevice, runOperation, null);
  expect(complete.status).toBe('fulfilled');
  expect(complete.dump).not.toEqual(dumpBefore);

  allowLoggedErrors();
  for (let failingIndex = 0; failingIndex < complete.statementCount; failingIndex++) {
    const { status, dump } = await runWithFailure(await createDevice(), runOperation, failingIndex);
    const expectedDump = status === 'fulfilled' ? complete.dump : dumpBefore;
    expect({ failingIndex, dump }).toEqual({ failingIndex, dump: expectedDump });
  }
}

import { FakeClock } from '../../../test/fakes/FakeClock';
import { createFakeSqlDriver } from '../../../test/fakes/FakeSqlDriver';
import { FakeSqliteModule } from '../../../test/headless/nativeModules/FakeSqliteModule';
import { startRuntime } from '../../../test/headless/nativeModules/runtime';

jest.mock('react-native-file-access', () => require('react-native-file-access/jest/mock'));

const ANDROID_DIRECTORY = '/mock/DatabaseDir';
const IOS_DIRECTORY = '/mock/DocumentDir/shared/AppGroup/group.com.waylist.app';
const clock = new FakeClock(1234);

async function setUpDatabase(platform) {
  const sqliteModule = new FakeSqliteModule(await createFakeSqlDriver());
  startRuntime(platform, { SQLite: sqliteModule });
  const { createBundledSqlDriver, createDeviceDatabase } = require('./deviceDatabase');
  const files = require('react-native-file-access').FileSystem.filesystem;
  return { ...createDeviceDatabase(clock), createBundledSqlDriver, sqliteModule, files };
}

test('opens waylist.db in the App Group', async () => {
  const { sqlDriver, sqliteModule } = await setUpDatabase('ios');

  await sqlDriver.execute('SELECT 2');

  expect(sqliteModule.openRequests).toMatchObject([{ name: 'waylist.db', dblocation: 'shared' }]);
});

test('opens a bundled database read-only from the root of the assets', async () => {
  const { createBundledSqlDriver, sqliteModule } = await setUpDatabase('android');

  await createBundledSqlDriver('places.db', clock).execute('SELECT 2');

  expect(sqliteModule.openRequests).toMatchObject([
    { name: 'places.db', assetFilename: '~places.db', readOnly: true },
  ]);
});

test.each([
  ['android', ANDROID_DIRECTORY, ['', '-journal']],
  ['ios', IOS_DIRECTORY, ['', '-wal', '-shm']],
])('archives the file with its companions on %s', async (platform, directory, suffixes) => {
  const { databaseFile, files } = await setUpDatabase(platform);
  suffixes.forEach(suffix => files.set(`${directory}/waylist.db${suffix}`, 'bytes'));

  await databaseFile.archive();

  const expectedPaths = suffixes.map(suffix => `${directory}/waylist-archived-1234.db${suffix}`);
  expect(new Set(files.keys())).toEqual(new Set(expectedPaths));
});

test('opens a new connection after archiving', async () => {
  const { databaseFile, sqlDriver, sqliteModule } = await setUpDatabase('android');
  await sqlDriver.execute('SELECT 2');

  await databaseFile.archive();
  await sqlDriver.execute('SELECT 3');

  expect(sqliteModule.openRequests).toHaveLength(2);
});

test('archives a file that failed to open', async () => {
  const { databaseFile, files, sqlDriver, sqliteModule } = await setUpDatabase('android');
  files.set(`${ANDROID_DIRECTORY}/waylist.db`, 'damaged bytes');
  sqliteModule.openErrorMessage = 'file is not a database';
  await sqlDriver.execute('SELECT 2').catch(() => {});

  await databaseFile.archive();

  expect([...files]).toEqual([[`${ANDROID_DIRECTORY}/waylist-archived-1234.db`, 'damaged bytes']]);
});

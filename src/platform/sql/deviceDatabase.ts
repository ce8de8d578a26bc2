import { Platform } from 'react-native';
import { Dirs, FileSystem } from 'react-native-file-access';
import type { AppDependencies } from '../AppDependencies';
import type { Clock } from '../clock/Clock';
import type { SqlDriver } from './SqlDriver';
import { SqliteConnection } from './SqliteConnection';

const DATABASE_FILE_NAME = 'waylist.db';
const APP_GROUP_ID = 'group.com.waylist.app';

/** The main file is last, because SQLite deletes a journal that it finds without its database. */
const FILE_SUFFIXES = ['-wal', '-shm', '-journal', ''];

export function createDeviceDatabase(
  clock: Clock,
): Pick<AppDependencies, 'sqlDriver' | 'databaseFile'> {
  // Android ignores `location`. On iOS it selects the App Group, which the widget can read.
  const connection = new SqliteConnection({ name: DATABASE_FILE_NAME, location: 'Shared' }, clock);
  return {
    sqlDriver: connection,
    databaseFile: {
      async archive() {
        await connection.close();
        await renameDatabase(`waylist-archived-${clock.getNowMs()}.db`);
      },
    },
  };
}

/** Opens a database at the root of Android's assets or of the iOS bundle. */
export function createBundledSqlDriver(fileName: string, clock: Clock): SqlDriver {
  return new SqliteConnection(
    { name: fileName, createFromLocation: `~${fileName}`, readOnly: true },
    clock,
  );
}

async function renameDatabase(newFileName: string): Promise<void> {
  const directoryPath =
    Platform.OS === 'ios' ? await FileSystem.getAppGroupDir(APP_GROUP_ID) : Dirs.DatabaseDir;
  for (const suffix of FILE_SUFFIXES) {
    const sourcePath = `${directoryPath}/${DATABASE_FILE_NAME}${suffix}`;
    if (await FileSystem.exists(sourcePath)) {
      await FileSystem.mv(sourcePath, `${directoryPath}/${newFileName}${suffix}`);
    }
  }
}

import { Mutex } from 'async-mutex';
import { Dirs, FileSystem } from 'react-native-file-access';
import type { SnapshotDirectory } from './SnapshotDirectory';

/** Every write uses this name, so the next one replaces what an interrupted write left. */
const PARTIAL_FILE_NAME = 'snapshot.partial';

export function createDeviceSnapshotDirectory(): SnapshotDirectory {
  const directoryPath = `${Dirs.DocumentDir}/snapshots`;
  const getPath = (fileName: string): string => `${directoryPath}/${fileName}`;
  const writeMutex = new Mutex();

  return {
    async listFileNames() {
      if (!(await FileSystem.exists(directoryPath))) {
        return [];
      }
      const fileNames = await FileSystem.ls(directoryPath);
      return fileNames.filter(fileName => fileName !== PARTIAL_FILE_NAME);
    },

    readTextFile: fileName => FileSystem.readFile(getPath(fileName)),

    writeTextFile: (fileName, text) =>
      writeMutex.runExclusive(async () => {
        // `mkdir` rejects on Android if the directory exists.
        if (!(await FileSystem.exists(directoryPath))) {
          await FileSystem.mkdir(directoryPath);
        }
        await FileSystem.writeFile(getPath(PARTIAL_FILE_NAME), text);
        await FileSystem.mv(getPath(PARTIAL_FILE_NAME), getPath(fileName));
      }),

    deleteFile: fileName => FileSystem.unlink(getPath(fileName)),
  };
}

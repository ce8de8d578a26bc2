import { del, get, keys, set } from 'idb-keyval';
import type { FileDialogs } from '../../src/platform/files/FileDialogs';
import type { SnapshotDirectory } from '../../src/platform/files/SnapshotDirectory';
import type {
  KeyValueStorage,
  StorageKey,
} from '../../src/platform/keyValueStorage/KeyValueStorage';

const SNAPSHOT_PREFIX = 'snapshots/';

/** Without a position, Map opens on the one area that has street tiles. */
const INITIAL_ITEMS: Partial<Record<StorageKey, string>> = {
  lastMapRegion: JSON.stringify({ lat: 37.7675, lon: -122.4494, zoom: 16 }),
};

export const keyValueStorage: KeyValueStorage = {
  getItem: async key => (await get<string>(key)) ?? INITIAL_ITEMS[key] ?? null,
  setItem: set,
};

export const snapshotDirectory: SnapshotDirectory = {
  async listFileNames() {
    const paths = await keys<string>();
    return paths
      .filter(path => path.startsWith(SNAPSHOT_PREFIX))
      .map(path => path.slice(SNAPSHOT_PREFIX.length));
  },
  async readTextFile(fileName) {
    const text = await get<string>(SNAPSHOT_PREFIX + fileName);
    if (text === undefined) {
      throw new Error(`No such file: ${fileName}`);
    }
    return text;
  },
  writeTextFile: (fileName, text) => set(SNAPSHOT_PREFIX + fileName, text),
  deleteFile: fileName => del(SNAPSHOT_PREFIX + fileName),
};

export const fileDialogs: FileDialogs = {
  async saveTextFile(fileName, text) {
    const link = document.createElement('a');
    link.download = fileName;
    link.href = URL.createObjectURL(new Blob([text]));
    link.click();
    URL.revokeObjectURL(link.href);
    return true;
  },

  async pickFile() {
    const input = document.createElement('input');
    input.type = 'file';
    await new Promise(resolve => {
      input.onchange = resolve;
      input.oncancel = resolve;
      input.click();
    });
    const file = input.files?.[0];
    return file ? { name: file.name, sizeBytes: file.size, readText: () => file.text() } : null;
  },
};

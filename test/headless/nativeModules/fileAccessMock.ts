const fileAccessMock = require('react-native-file-access/jest/mock');

const files: Map<string, string> = fileAccessMock.FileSystem.filesystem;

export const Dirs = fileAccessMock.Dirs;

/** The library's mock, which has no directories, with one level of them added. */
export const FileSystem = Object.assign(fileAccessMock.FileSystem, {
  async mkdir(path: string): Promise<void> {
    if (files.has(path)) {
      throw new Error(`'${path}' already exists.`);
    }
    files.set(path, '');
  },

  async ls(path: string): Promise<string[]> {
    if (!files.has(path)) {
      throw new Error(`Failed to list '${path}'.`);
    }
    const prefix = `${path}/`;
    return [...files.keys()]
      .filter(key => key.startsWith(prefix))
      .map(key => key.slice(prefix.length));
  },
});

import { FileSystem } from 'react-native-file-access';
import { createDeviceSnapshotDirectory } from './deviceSnapshotDirectory';

jest.mock('react-native-file-access', () =>
  require('../../../test/headless/nativeModules/fileAccessMock'),
);

const files = FileSystem.filesystem;
const directory = createDeviceSnapshotDirectory();

beforeEach(() => files.clear());

test('lists nothing before the first write', async () => {
  expect(await directory.listFileNames()).toEqual([]);
});

test('keeps the text of concurrent writes apart', async () => {
  await Promise.all([
    directory.writeTextFile('first.json', 'first text'),
    directory.writeTextFile('second.json', 'second text'),
  ]);

  expect(await directory.readTextFile('first.json')).toBe('first text');
  expect(await directory.readTextFile('second.json')).toBe('second text');
});

test('deletes a file', async () => {
  await directory.writeTextFile('first.json', '{}');
  await directory.writeTextFile('second.json', '{}');

  await directory.deleteFile('first.json');

  expect(await directory.listFileNames()).toEqual(['second.json']);
});

test('shows nothing of an interrupted write', async () => {
  await directory.writeTextFile('first.json', 'complete');
  FileSystem.writeFile.mockImplementationOnce(async path => {
    files.set(path, 'trunc');
    throw new Error('No space left on device');
  });

  await expect(directory.writeTextFile('first.json', 'truncated')).rejects.toThrow('No space');

  expect(await directory.listFileNames()).toEqual(['first.json']);
  expect(await directory.readTextFile('first.json')).toBe('complete');
});

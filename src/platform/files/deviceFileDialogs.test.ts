import { startRuntime } from '../../../test/headless/nativeModules/runtime';

jest.mock('react-native-file-access', () => require('react-native-file-access/jest/mock'));

const CANCELLATION = { code: 'OPERATION_CANCELED' };
const DOCUMENT = { uri: 'file:///cloud/backup.json', name: 'backup.json', size: 2, error: null };

let dialogs, fileSystem, pickerModule;

beforeEach(() => {
  pickerModule = {
    pick: jest.fn(async () => [DOCUMENT]),
    writeDocuments: jest.fn(async () => [DOCUMENT]),
    releaseSecureAccess: jest.fn(async () => null),
  };
  startRuntime('ios', { RNDocumentPicker: pickerModule });
  dialogs = require('./deviceFileDialogs').deviceFileDialogs;
  fileSystem = require('react-native-file-access').FileSystem;
});

describe('saveTextFile', () => {
  test('hands the dialog a file that holds the text', async () => {
    let exportedText;
    pickerModule.writeDocuments.mockImplementation(async ({ sourceUris }) => {
      exportedText = await fileSystem.readFile(decodeURI(new URL(sourceUris[0]).pathname));
      return [DOCUMENT];
    });

    expect(await dialogs.saveTextFile('My backup.json', '{}')).toBe(true);
    expect(exportedText).toBe('{}');
  });

  test('returns false when the user cancels', async () => {
    pickerModule.writeDocuments.mockRejectedValue(CANCELLATION);

    expect(await dialogs.saveTextFile('backup.json', '{}')).toBe(false);
  });

  test('rejects when the reply reports a write error', async () => {
    pickerModule.writeDocuments.mockResolvedValue([{ ...DOCUMENT, error: 'No data was copied' }]);

    await expect(dialogs.saveTextFile('backup.json', '{}')).rejects.toThrow('No data was copied');
  });

  test.each([
    ['a save', () => Promise.resolve([DOCUMENT])],
    ['a cancellation', () => Promise.reject(CANCELLATION)],
    ['a failure', () => Promise.reject(new Error('No presenter'))],
  ])('leaves no temporary file after %s', async (_description, writeDocuments) => {
    pickerModule.writeDocuments.mockImplementation(writeDocuments);

    await dialogs.saveTextFile('backup.json', '{}').catch(() => {});

    expect(fileSystem.filesystem.size).toBe(0);
  });
});

describe('pickFile', () => {
  test('gives the size without copying or reading the file', async () => {
    expect(await dialogs.pickFile()).toMatchObject({ name: 'backup.json', sizeBytes: 2 });
    expect(pickerModule.pick.mock.calls).toMatchObject([[{ mode: 'open' }]]);
    expect(fileSystem.readFile).not.toHaveBeenCalled();
  });

  test('reads the text on demand', async () => {
    fileSystem.filesystem.set(DOCUMENT.uri, '{}');
    const file = await dialogs.pickFile();

    expect(await file.readText()).toBe('{}');
  });

  test('releases its access after a failed read', async () => {
    const file = await dialogs.pickFile();

    await expect(file.readText()).rejects.toThrow('not found');
    expect(pickerModule.releaseSecureAccess).toHaveBeenCalledWith([DOCUMENT.uri]);
  });

  test('returns null when the user cancels', async () => {
    pickerModule.pick.mockRejectedValue(CANCELLATION);

    expect(await dialogs.pickFile()).toBeNull();
  });

  test('rejects when the dialog fails', async () => {
    pickerModule.pick.mockRejectedValue(new Error('No presenter'));

    await expect(dialogs.pickFile()).rejects.toThrow('No presenter');
  });

  test('rejects a file of unknown size', async () => {
    pickerModule.pick.mockResolvedValue([{ ...DOCUMENT, size: null, error: 'Access denied' }]);

    await expect(dialogs.pickFile()).rejects.toThrow('unknown: Access denied');
  });
});

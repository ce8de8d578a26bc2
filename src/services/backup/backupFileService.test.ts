import { buildNames, buildTasks } from '../../../test/factories';
import { allowLoggedErrors, createFakeDevice } from '../../../test/fakeDevice';
import { MAX_BACKUP_BYTES } from '../../domain/backup/backup';
import { createServiceContext } from '../ServiceContext';
import { pickBackupFile, saveBackupFile } from './backupFileService';

test('names the file with the local date', async () => {
  const device = await createFakeDevice();

  await saveBackupFile(createServiceContext(device));

  expect(device.fileDialogs.savedFiles[0].fileName).toBe('waylist-backup-2027-01-08.json');
});

test('reports a saved file even if its time cannot be stored', async () => {
  allowLoggedErrors();
  const device = await createFakeDevice();
  jest.spyOn(device.keyValueStorage, 'setItem').mockRejectedValue(new Error('Disk full'));

  expect(await saveBackupFile(createServiceContext(device))).toBe(true);
});

test('refuses to save a file that would be too large to restore', async () => {
  // JSON writes a control character as 6 bytes.
  const tasks = buildTasks(buildNames('Task', 8000), { note: '\u0001'.repeat(1000) });
  const context = createServiceContext(await createFakeDevice({ tasks }));

  await expect(saveBackupFile(context)).rejects.toThrow('It would be over 50 MB');
});

test('refuses a file over 50 MB without reading it', async () => {
  const device = await createFakeDevice();
  const readText = jest.fn();
  device.fileDialogs.pickedFile = { name: 'film.mp4', sizeBytes: MAX_BACKUP_BYTES + 1, readText };

  await expect(pickBackupFile(createServiceContext(device))).rejects.toThrow('over 50 MB');
  expect(readText).not.toHaveBeenCalled();
});

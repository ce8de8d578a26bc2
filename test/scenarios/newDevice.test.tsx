import { getInstantMs } from '../../src/domain/localTime';
import type { TestApp } from '../fakeDevice';
import { FRESH_INSTALL_CONDITIONS } from '../fakes/FakePermissionService';
import { listRowTitles } from '../listScreen';
import {
  closeApp,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  setClock,
  submitQuickAdd,
} from '../renderApp';
import { addLocationTask, emitTransitionAt } from './scenarioActions';

async function openBackupPage() {
  await openTab('Settings');
  await pressButton(/^Back up and restore/);
}

/** Backs `oldApp` up, restores the file into a fresh install on `date`, and opens List. */
async function restoreOnNewDevice(oldApp: TestApp, date: string) {
  await openBackupPage();
  await pressButton('Back up now');
  closeApp(oldApp);

  const newApp = await renderApp({
    nowMs: getInstantMs(date, '10:00'),
    conditions: FRESH_INSTALL_CONDITIONS,
  });
  const [{ fileName, text }] = oldApp.fileDialogs.savedFiles;
  newApp.fileDialogs.pickedFile = {
    name: fileName,
    sizeBytes: text.length,
    readText: async () => text,
  };
  await openBackupPage();
  for (const name of ['Choose file', 'Restore', 'Done', 'Back']) {
    await pressButton(name);
  }
  await openTab('List');
  return newApp;
}

test('a two-week schedule restored in its off week keeps its dates', async () => {
  const oldApp = await renderApp();
  await submitQuickAdd('Bins every other Tuesday');
  await setClock(oldApp, '2027-01-12', '07:00');
  await pressControl('checkbox', 'Bins');
  const newApp = await restoreOnNewDevice(oldApp, '2027-01-18');

  await setClock(newApp, '2027-01-19', '07:00');
  const offWeekTitles = listRowTitles();
  await setClock(newApp, '2027-01-26', '07:00');

  expect(offWeekTitles).toEqual([]);
  expect(listRowTitles()).toEqual(['Bins']);
});

test('a restored place alerts once its permissions are granted from Alert check', async () => {
  const oldApp = await renderApp();
  await addLocationTask('Depot', 'Collect parcel');
  await submitQuickAdd('Return shoes at depot');
  const newApp = await restoreOnNewDevice(oldApp, '2027-01-11');

  for (const name of ['Alert check', /^Set up/, 'Continue', 'Continue', 'Continue']) {
    await pressButton(name);
  }
  await setClock(newApp, '2027-01-14', '12:00');
  await emitTransitionAt(newApp, 'Depot', 'enter');

  expect(newApp.notifier.posted).toMatchObject([
    { title: 'Depot', body: '• Return shoes\n• Collect parcel' },
  ]);
});

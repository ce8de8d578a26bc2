import { screen } from '@testing-library/react-native';
import { openTab, pressAndroidBack, renderApp } from '../../test/renderApp';

test('starts on the List tab', async () => {
  await renderApp();

  expect(screen.getByRole('tab', { name: 'List' })).toBeSelected();
});

test('selects the tab that is pressed', async () => {
  await renderApp();

  await openTab('Schedule');

  expect(screen.getByRole('tab', { selected: true })).toHaveAccessibleName('Schedule');
});

test('returns to the List tab on Android Back', async () => {
  await renderApp();
  await openTab('Settings');

  await pressAndroidBack();

  expect(screen.getByRole('tab', { name: 'List' })).toBeSelected();
});

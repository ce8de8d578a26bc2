import { AccessibilityInfo } from 'react-native';
import { openScheduleEditor, openTaskEditor } from '../../test/editorActions';
import { buildTasks } from '../../test/factories';
import { pressButton, pressControl, renderApp, typeText } from '../../test/renderApp';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

beforeEach(() => announce.mockClear());

test('announces why a text field cannot be saved', async () => {
  await openTaskEditor();

  await typeText('Title', '');

  expect(announce).toHaveBeenLastCalledWith('Enter a title.');
});

test('announces why a rule cannot be saved', async () => {
  await openScheduleEditor({ weekdays: [6] });

  await pressControl('checkbox', 'Saturday');

  expect(announce).toHaveBeenLastCalledWith('Choose at least one day.');
});

test.each([
  ['milk', '1 result'],
  ['zebra', 'No matching tasks'],
])('announces the outcome of a search for %s', async (query, expectedMessage) => {
  await renderApp({ tasks: buildTasks(['Milk', 'Bread']) });
  await pressButton('Search');

  await typeText('Search tasks', query);

  expect(announce).toHaveBeenLastCalledWith(expectedMessage);
});

test('announces a quick-add chip once while its meaning stays the same', async () => {
  await renderApp();

  await typeText('Add a task', 'Call tomorrow');
  await typeText('Add a task', 'Call the bank tomorrow');

  expect(announce.mock.calls).toEqual([['Tomorrow']]);
});

import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { openTaskEditor } from '../../../test/editorActions';
import { buildTask } from '../../../test/factories';
import { performRowAction } from '../../../test/listScreen';
import { pressButton, renderApp, submitQuickAdd } from '../../../test/renderApp';

const sendEvent = jest.mocked(AccessibilityInfo.sendAccessibilityEvent);

function listSentEvents() {
  return sendEvent.mock.calls.map(([view, eventType]) => [
    view.props.accessibilityLabel,
    eventType,
  ]);
}

beforeEach(() => {
  sendEvent.mockClear();
});

test('a deletion in the list moves the accessibility focus to Undo', async () => {
  await renderApp({ tasks: [buildTask()] });

  await performRowAction('Buy milk', 'delete');

  expect(listSentEvents()).toEqual([['Undo', 'focus']]);
});

test('a deletion in the editor moves the accessibility focus to Undo', async () => {
  await openTaskEditor();

  await pressButton(/^Delete/);

  expect(listSentEvents()).toEqual([['Undo', 'focus']]);
});

test('an addition does not move the accessibility focus', async () => {
  await renderApp();

  await submitQuickAdd('Hoover every Monday');

  expect(listSentEvents()).toEqual([]);
});

test('the hint of Undo names the deleted task', async () => {
  await renderApp({ tasks: [buildTask()] });

  await performRowAction('Buy milk', 'delete');

  expect(screen.getByHintText('Deleted “Buy milk”')).toHaveAccessibleName('Undo');
});

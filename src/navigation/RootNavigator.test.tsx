import { screen } from '@testing-library/react-native';
import { openTaskEditor, pressLocationAlert } from '../../test/editorActions';
import { buildLocationTask, buildTask } from '../../test/factories';
import { performAction, pressButton, renderApp, typeText } from '../../test/renderApp';

const locationTasks = [buildLocationTask()];

describe('a notification press while an editor is open', () => {
  test('closes an unchanged editor', async () => {
    const app = await openTaskEditor({}, { locationTasks });

    await pressLocationAlert(app);

    expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
  });

  test('keeps unsaved text if the user keeps editing', async () => {
    const app = await openTaskEditor({}, { locationTasks });
    await typeText('Title', 'Buy oat milk');
    await pressLocationAlert(app);

    await pressButton('Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Buy oat milk');
  });

  test('opens its destination if the user discards the changes', async () => {
    const app = await openTaskEditor({}, { locationTasks });
    await typeText('Title', 'Buy oat milk');
    await pressLocationAlert(app);

    await pressButton('Discard');

    expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
  });

  test('replaces an open dialog with the discard question', async () => {
    const app = await openTaskEditor({}, { locationTasks });
    await typeText('Title', 'Buy oat milk');
    await pressButton(/Choose a place/);

    await pressLocationAlert(app);

    expect(screen.queryByText('Remind me at')).toBeNull();
    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('a widget link while a tab is open', () => {
  test('closes the menu', async () => {
    const app = await renderApp();
    await pressButton('Menu');

    await performAction(() => app.linkService.openUrl('waylist://list/add'));

    expect(screen.queryByText('Clear done tasks', { includeHiddenElements: true })).toBeNull();
  });

  test('cancels a confirmation', async () => {
    const app = await renderApp({ tasks: [buildTask({ done: true })] });
    await pressButton('Menu');
    await pressButton('Clear done tasks');

    await performAction(() => app.linkService.openUrl('waylist://list/add'));

    expect(screen.queryByText('Clear 1 done task?', { includeHiddenElements: true })).toBeNull();
  });
});

import { fireEvent, screen } from '@testing-library/react-native';
import { openTaskEditor, readEditedTask } from '../../../test/editorActions';
import { buildSchedule, NOW } from '../../../test/factories';
import { allowLoggedErrors, readOpenTitles } from '../../../test/fakeDevice';
import {
  enterForeground,
  performAction,
  pressAndroidBack,
  pressButton,
  typeText,
} from '../../../test/renderApp';
import { FakeWidget } from '../../../test/widget/FakeWidget';
import { readWidgetSql, WIDGET_PLATFORMS } from '../../../test/widget/nativeWidgets';
import { DAY_MS } from '../../domain/duration';

describe('saving', () => {
  test('stores the trimmed title and the note', async () => {
    const app = await openTaskEditor();

    await typeText('Title', '  Buy oat milk ');
    await typeText('Note', '100% <b>oat</b> 🥛\n“two” cartons');
    await pressButton('Save');

    expect(await readEditedTask(app)).toMatchObject({
      title: 'Buy oat milk',
      note: '100% <b>oat</b> 🥛\n“two” cartons',
    });
  });

  test('returns to a list that shows the change', async () => {
    await openTaskEditor();

    await typeText('Title', 'Buy oat milk');
    await pressButton('Save');

    expect(screen.getByRole('checkbox', { name: 'Buy oat milk' })).toBeOnTheScreen();
  });

  test('writes once for a double tap on Save', async () => {
    const app = await openTaskEditor();
    await typeText('Title', 'Buy oat milk');
    const refreshWidget = jest.spyOn(app.widgetBridge, 'refresh');
    const saveButton = screen.getByRole('button', { name: 'Save' });

    await performAction(() => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect(refreshWidget).toHaveBeenCalledTimes(1);
  });

  test.each(WIDGET_PLATFORMS)('keeps `done` set by the %s widget meanwhile', async platform => {
    const app = await openTaskEditor();
    await typeText('Title', 'Buy oat milk');
    const widget = new FakeWidget(readWidgetSql(platform), app.sqlDriver);
    await widget.setTaskDone((await readEditedTask(app))!.id, true, NOW);
    await enterForeground(app);

    await pressButton('Save');

    expect(await readEditedTask(app)).toMatchObject({ title: 'Buy oat milk', done: true });
  });
});

describe('a failed write', () => {
  async function failSave() {
    allowLoggedErrors();
    const app = await openTaskEditor();
    await typeText('Title', 'Buy oat milk');
    app.sqlDriver.setWritesFailing(true);
    await pressButton('Save');
    return app;
  }

  test('is reported', async () => {
    await failSave();

    expect(screen.getByText('That didn’t save')).toBeOnTheScreen();
  });

  test('keeps the typed text', async () => {
    await failSave();

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Buy oat milk');
  });

  test('can be retried', async () => {
    const app = await failSave();
    app.sqlDriver.setWritesFailing(false);

    await pressButton('Save');

    expect(await readOpenTitles(app)).toEqual(['Buy oat milk']);
  });
});

describe('text limits', () => {
  test.each([
    ['Enter a title.', 'Title', '   '],
    ['Shorten the title by 1 character. The limit is 200.', 'Title', 'a'.repeat(201)],
    ['Shorten the note by 2 characters. The limit is 1,000.', 'Note', 'a'.repeat(1002)],
  ])('disables Save with "%s"', async (expectedMessage, label, text) => {
    await openTaskEditor();

    await typeText(label, text);

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('shows a counter near the limit', async () => {
    await openTaskEditor();

    await typeText('Title', 'a'.repeat(190));

    expect(screen.getByText('190 / 200')).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  test.each([
    ['Cancel', () => pressButton('Cancel')],
    ['Android Back', pressAndroidBack],
  ])('asks before %s discards a change', async (_name, leaveEditor) => {
    await openTaskEditor();
    await typeText('Title', 'Buy oat milk');

    await leaveEditor();

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  test('returns to the unchanged list after Discard', async () => {
    await openTaskEditor();
    await typeText('Title', 'Buy oat milk');
    await pressButton('Cancel');

    await pressButton('Discard');

    expect(screen.getByRole('checkbox', { name: 'Buy milk' })).toBeOnTheScreen();
  });

  test('keeps the typed text after Keep editing', async () => {
    await openTaskEditor();
    await typeText('Title', 'Buy oat milk');
    await pressButton('Cancel');

    await pressButton('Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Buy oat milk');
  });

  test('does not ask after a change was reverted', async () => {
    await openTaskEditor();
    await typeText('Title', 'Buy oat milk');
    await typeText('Title', 'Buy milk');

    await pressButton('Cancel');

    expect(screen.queryByLabelText('Title')).toBeNull();
  });
});

describe('deleting', () => {
  test('removes the task without a confirmation', async () => {
    const app = await openTaskEditor();

    await pressButton('Delete task');

    expect(await readOpenTitles(app)).toEqual([]);
  });

  test('can be undone from the list, without the unsaved change', async () => {
    const app = await openTaskEditor();
    await typeText('Title', 'Buy oat milk');
    await pressButton('Delete task');

    await pressButton(/Undo/);

    expect(await readOpenTitles(app)).toEqual(['Buy milk']);
  });
});

describe('source', () => {
  test('says when a manual task was added', async () => {
    await openTaskEditor({ createdAt: NOW - 4 * DAY_MS });

    expect(screen.getByText('Added by you on 4 January')).toBeOnTheScreen();
  });

  test('names the schedule of a generated task', async () => {
    const schedule = buildSchedule();

    await openTaskEditor(
      { source: 'schedule', scheduleId: schedule.id },
      { schedules: [schedule] },
    );

    expect(screen.getByText('Water the plants')).toBeOnTheScreen();
    expect(screen.getByText('Every Sat')).toBeOnTheScreen();
  });

  test('says that the schedule of a generated task was deleted', async () => {
    await openTaskEditor({ source: 'schedule', scheduleId: null });

    expect(screen.getByText('Its schedule was deleted.')).toBeOnTheScreen();
  });
});

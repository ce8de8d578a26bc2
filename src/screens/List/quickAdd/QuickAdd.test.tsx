import { fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { buildLocationTask, buildNames, buildTask } from '../../../../test/factories';
import { allowLoggedErrors, readStoredData } from '../../../../test/fakeDevice';
import { getRow, listRowTitles } from '../../../../test/listScreen';
import {
  performAction,
  pressButton,
  renderApp,
  submitQuickAdd,
  typeText,
} from '../../../../test/renderApp';
import * as quickAdd from '../../../domain/quickAdd';

const FIELD = 'Add a task';

describe('a plain task', () => {
  test('is added once per Enter when events arrive faster than renders', async () => {
    await renderApp();
    const input = screen.getByLabelText(FIELD);

    await performAction(() => {
      for (const title of ['Milk', 'Bread', 'Eggs']) {
        fireEvent.changeText(input, title);
        fireEvent(input, 'submitEditing');
      }
      fireEvent(input, 'submitEditing');
    });

    expect(listRowTitles()).toEqual(['Eggs', 'Bread', 'Milk']);
  });

  test('is added by the Add button', async () => {
    await renderApp();
    await typeText(FIELD, '100% <b>tea</b> 🍵');

    await pressButton('Add');

    expect(listRowTitles()).toEqual(['100% <b>tea</b> 🍵']);
  });

  test('is not added when blank', async () => {
    await renderApp();

    await submitQuickAdd('   ');

    expect(screen.getByText('No tasks yet — add one above.')).toBeOnTheScreen();
  });

  test('shows a counter when it is over the limit', async () => {
    await renderApp();

    await submitQuickAdd('a'.repeat(201));

    expect(screen.getByText('201 / 200')).toBeOnTheScreen();
  });

  test('cannot be added when it is over the limit', async () => {
    await renderApp();

    await submitQuickAdd('a'.repeat(201));

    expect(screen.getByRole('button', { name: 'Add' })).toBeDisabled();
  });

  test('returns to the field when the write fails', async () => {
    allowLoggedErrors();
    const app = await renderApp();
    app.sqlDriver.setWritesFailing(true);

    await submitQuickAdd('Milk tomorrow');

    expect(screen.getByLabelText(FIELD)).toHaveDisplayValue('Milk tomorrow');
  });
});

test('the quick-add link closes search and focuses the field', async () => {
  const app = await renderApp({ tasks: [buildTask()] });
  await pressButton('Search');
  const focusInput = jest.mocked(TextInput.prototype.focus).mockClear();

  await performAction(() => app.linkService.openUrl('waylist://list/add'));

  expect(screen.getByLabelText(FIELD)).toBeVisible();
  expect(focusInput).toHaveBeenCalledTimes(1);
});

describe('a trailing phrase', () => {
  test('is not parsed until there is text, so start-up does not load the parser', async () => {
    const parseSpy = jest.spyOn(quickAdd, 'parseQuickAdd');
    await renderApp();

    await typeText(FIELD, 'M');

    expect(parseSpy.mock.calls.map(([text]) => text)).toEqual(['M']);
  });

  test.each([
    ['Ring the vet tomorrow', 'Tomorrow'],
    ['Haircut on 4 Feb at 3pm', 'Thu 4 Feb, 15:00'],
    ['Hoover every other Monday', 'Every 2 weeks on Mon'],
    ['Envelopes at post office', 'Post Office'],
  ])('in "%s" shows the chip "%s"', async (text, expectedLabel) => {
    await renderApp({ locationTasks: [buildLocationTask()] });

    await typeText(FIELD, text);

    expect(screen.getByLabelText(`${expectedLabel}. Keep as plain text`)).toBeOnTheScreen();
  });

  test('becomes the due date and the reminder', async () => {
    await renderApp();

    await submitQuickAdd('Haircut on 4 Feb at 3pm');

    expect(getRow('Haircut')).toHaveAccessibleName('Haircut, Manual, Thu 4 Feb, 15:00');
  });

  test('stays in the title after a press on the chip', async () => {
    await renderApp();
    await typeText(FIELD, 'Ring the vet tomorrow');

    await pressButton(/Keep as plain text/);
    await pressButton('Add');

    expect(listRowTitles()).toEqual(['Ring the vet tomorrow']);
  });

  test('is understood again in the task after a dismissed chip', async () => {
    await renderApp();
    await typeText(FIELD, 'Ring the vet tomorrow');
    await pressButton(/Keep as plain text/);
    await pressButton('Add');

    await submitQuickAdd('Haircut tomorrow');

    expect(listRowTitles()[0]).toBe('Haircut');
  });

  test('with a rule and a time becomes a schedule that notifies', async () => {
    const app = await renderApp();

    await submitQuickAdd('Hoover every Monday at 6pm');

    expect((await readStoredData(app)).schedules).toMatchObject([
      { title: 'Hoover', weekdays: [1], addTime: '18:00', notify: true },
    ]);
  });

  test('with a rule shows the first date', async () => {
    await renderApp();

    await submitQuickAdd('Hoover every Monday');

    expect(screen.getByText('Scheduled, starting Mon 11 Jan')).toBeOnTheScreen();
  });

  test('with a rule can be undone', async () => {
    const app = await renderApp();
    await submitQuickAdd('Hoover every Monday');

    await pressButton('Undo');

    expect((await readStoredData(app)).schedules).toEqual([]);
  });

  test.each(['Haircut tomorrow at 3pm', 'Hoover every Monday at 6pm'])(
    'in "%s" asks for exact alarms',
    async text => {
      await renderApp({ conditions: { exactAlarmsAllowed: false } });

      await submitQuickAdd(text);

      expect(screen.getByText('Get reminders on time')).toBeOnTheScreen();
    },
  );

  test('with a place attaches the task and turns monitoring on', async () => {
    await renderApp({ locationTasks: [buildLocationTask({ monitoring: false })] });

    await submitQuickAdd('Envelopes at post office');

    expect(getRow('Envelopes')).toHaveAccessibleName('Envelopes, Post Office');
  });

  test('with a place opens Permissions when a permission refuses monitoring', async () => {
    await renderApp({
      locationTasks: [buildLocationTask({ monitoring: false })],
      conditions: { notificationsAllowed: false },
    });

    await submitQuickAdd('Envelopes at post office');

    expect(screen.getByRole('button', { name: 'Not now' })).toBeOnTheScreen();
  });
});

describe('a pasted list', () => {
  test('is added in its own order', async () => {
    await renderApp();
    await typeText(FIELD, '- Milk\r\n\r\n- [x] Bread\r\n- Eggs');

    await pressButton('Add 3 tasks');

    expect(listRowTitles()).toEqual(['Milk', 'Eggs']);
  });

  test('adds a checked line as a done task', async () => {
    await renderApp();
    await typeText(FIELD, '- Milk\r\n\r\n- [x] Bread\r\n- Eggs');

    await pressButton('Add 3 tasks');

    expect(screen.getByText('Done (1)')).toBeOnTheScreen();
  });

  test('is removed by one Undo', async () => {
    await renderApp();
    await typeText(FIELD, 'Milk\nBread');
    await pressButton('Add 2 tasks');

    await pressButton('Undo');

    expect(listRowTitles()).toEqual([]);
  });

  test('leaves the typed text when it is cancelled', async () => {
    await renderApp();
    await typeText(FIELD, 'Ring the vet');
    await typeText(FIELD, 'Ring the vetMilk\nBread');

    await pressButton('Cancel');

    expect(screen.getByLabelText(FIELD)).toHaveDisplayValue('Ring the vet');
  });

  test('is refused above 500 lines', async () => {
    await renderApp();

    await typeText(FIELD, buildNames('Item', 501).join('\n'));

    expect(screen.getByText('It has 501 lines. Paste up to 500 at a time.')).toBeOnTheScreen();
  });

  test('reports a failed write', async () => {
    allowLoggedErrors();
    const app = await renderApp();
    app.sqlDriver.setWritesFailing(true);
    await typeText(FIELD, 'Milk\nBread');

    await pressButton('Add 2 tasks');

    expect(screen.getByText('That didn’t save')).toBeOnTheScreen();
  });

  test('stays in its preview when the write fails', async () => {
    allowLoggedErrors();
    const app = await renderApp();
    app.sqlDriver.setWritesFailing(true);
    await typeText(FIELD, 'Milk\nBread');

    await pressButton('Add 2 tasks');

    expect(screen.getByRole('button', { name: 'Add 2 tasks' })).toBeEnabled();
  });
});

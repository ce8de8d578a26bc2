import { fireEvent, screen } from '@testing-library/react-native';
import {
  openNewScheduleEditor,
  openScheduleEditor,
  readEditedSchedule,
  US_REGION_OPTIONS,
} from '../../../test/editorActions';
import { TODAY } from '../../../test/factories';
import { readStoredData } from '../../../test/fakeDevice';
import {
  confirmPicker,
  performAction,
  pressButton,
  pressControl,
  setClock,
  typeText,
} from '../../../test/renderApp';
import { LAST_DAY_OF_MONTH } from '../../domain/schedule';

function adjustInterval(actionName: 'increment' | 'decrement') {
  const stepper = screen.getByRole('adjustable', { name: 'Interval' });
  return performAction(() =>
    fireEvent(stepper, 'accessibilityAction', { nativeEvent: { actionName } }),
  );
}

describe('weekly', () => {
  test('cannot be saved with no weekday', async () => {
    await openScheduleEditor({ interval: 2 });

    await pressControl('checkbox', 'Saturday');

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('asks for a weekday when none is chosen', async () => {
    await openScheduleEditor({ interval: 2 });

    await pressControl('checkbox', 'Saturday');

    expect(screen.getByText('Choose at least one day.')).toBeOnTheScreen();
  });

  test('starts the week on the phone’s first weekday', async () => {
    await openScheduleEditor({}, US_REGION_OPTIONS);

    expect(screen.getAllByRole('checkbox')[0]).toHaveAccessibleName('Sunday');
  });
});

describe('monthly', () => {
  test('saves "Last day"', async () => {
    const app = await openNewScheduleEditor('Pay rent');

    await pressControl('radio', 'Monthly');
    await pressControl('radio', 'Last day');
    await pressButton('Save');

    expect(await readEditedSchedule(app)).toMatchObject({
      frequency: 'monthly',
      dayOfMonth: LAST_DAY_OF_MONTH,
      nextDate: '2027-01-31',
    });
  });

  test('explains a day that some months lack', async () => {
    await openScheduleEditor({ frequency: 'monthly' });

    await pressControl('radio', 'Day 29');

    expect(screen.getByText('Shorter months use their last day.')).toBeOnTheScreen();
  });
});

describe('yearly', () => {
  const yearlyRule = { frequency: 'yearly', month: 3, dayOfMonth: 30 } as const;

  test('saves the month and the day', async () => {
    const app = await openNewScheduleEditor('Renew car insurance');

    await pressControl('radio', 'Yearly');
    await pressControl('radio', 'April');
    await pressControl('radio', 'Day 1');
    await pressButton('Save');

    expect(await readEditedSchedule(app)).toMatchObject({
      frequency: 'yearly',
      month: 4,
      dayOfMonth: 1,
    });
  });

  test('replaces day 30 with day 29 in February', async () => {
    await openScheduleEditor(yearlyRule);

    await pressControl('radio', 'February');

    expect(screen.queryByRole('radio', { name: 'Day 30' })).toBeNull();
    expect(screen.getByRole('radio', { name: 'Day 29' })).toBeChecked();
  });

  test('explains 29 February', async () => {
    await openScheduleEditor({ ...yearlyRule, month: 2, dayOfMonth: 29 });

    expect(screen.getByText('Years with no 29 Feb use 28 Feb.')).toBeOnTheScreen();
  });
});

describe('interval', () => {
  test('is adjustable by a screen reader', async () => {
    await openScheduleEditor();

    await adjustInterval('increment');

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: 'Every 2 weeks' });
  });

  test.each([
    [1, 'decrement'],
    [99, 'increment'],
  ] as const)('stays at %d after a further %s', async (interval, actionName) => {
    await openScheduleEditor({ interval });

    await adjustInterval(actionName);

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ now: interval });
  });
});

describe('startDate', () => {
  test('has no row while the interval is 1', async () => {
    await openScheduleEditor();

    expect(screen.queryByRole('button', { name: /Start date/ })).toBeNull();
  });

  test('is the next matching day when the interval is raised', async () => {
    await openScheduleEditor({ weekdays: [2], startDate: '2026-06-02' });

    await pressButton('Increase interval');

    expect(screen.getByRole('button', { name: 'Start date, Tue 12 Jan' })).toBeOnTheScreen();
  });

  test('moves from the picked date to the first matching day', async () => {
    const app = await openScheduleEditor({ interval: 2 });

    await pressButton(/Start date/);
    await confirmPicker('2027-01-12');
    await pressButton('Save');

    expect((await readEditedSchedule(app))?.startDate).toBe('2027-01-16');
  });

  test.each([
    ['title', () => typeText('Title', 'Water the ferns')],
    ['interval', () => pressButton('Increase interval')],
    ['weekdays', () => pressControl('checkbox', 'Monday')],
  ])('is kept by an edit of the %s', async (_field, editField) => {
    const app = await openScheduleEditor({ interval: 2, startDate: '2026-12-19' });

    await editField();
    await pressButton('Save');

    expect((await readEditedSchedule(app))?.startDate).toBe('2026-12-19');
  });

  test('does not hold back an earlier day when the interval is 1', async () => {
    const app = await openScheduleEditor({
      frequency: 'monthly',
      dayOfMonth: 25,
      startDate: '2027-01-25',
    });

    await pressControl('radio', 'Day 10');
    await pressButton('Save');

    expect((await readEditedSchedule(app))?.nextDate).toBe('2027-01-10');
  });
});

describe('summary', () => {
  test('lists the three dates that the generator then adds', async () => {
    const app = await openScheduleEditor();
    await pressControl('checkbox', 'Wednesday');
    expect(screen.getByText('Next: Sat 9 Jan · Wed 13 Jan · Sat 16 Jan')).toBeOnTheScreen();

    await pressButton('Save');
    await setClock(app, '2027-01-16', '10:00');

    const dueDates = (await readStoredData(app)).openTasks.map(task => task.dueDate);
    expect(dueDates).toEqual(['2027-01-16', '2027-01-13', '2027-01-09']);
  });

  test('says that Save adds an occurrence that is already due', async () => {
    await openNewScheduleEditor('Bins');

    expect(screen.getByText('Today’s task is added when you save.')).toBeOnTheScreen();
  });

  test('omits an occurrence that was generated while the editor was open', async () => {
    const app = await openScheduleEditor({ weekdays: [5], addTime: '10:30' });

    await setClock(app, TODAY, '10:30');

    expect(screen.getByText('Next: Fri 15 Jan · Fri 22 Jan · Fri 29 Jan')).toBeOnTheScreen();
  });

  test('lists no dates while paused', async () => {
    await openScheduleEditor({ active: false });

    expect(screen.getByText('Adds nothing while paused')).toBeOnTheScreen();
  });
});

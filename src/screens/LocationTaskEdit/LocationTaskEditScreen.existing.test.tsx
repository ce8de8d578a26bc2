import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildLinkedTask,
  buildLocationTask,
  buildLocationTasks,
  buildTasks,
  LOCATION_TASK_ID,
} from '../../../test/factories';
import { readOpenTitles, readStoredData, type TestApp } from '../../../test/fakeDevice';
import {
  fireMapEvent,
  getMapProps,
  renderLocationTaskEditor,
  setRadius,
} from '../../../test/mapActions';
import {
  confirmPicker,
  performAction,
  pressButton,
  pressControl,
  typeText,
} from '../../../test/renderApp';

async function saveLocationTask(app: TestApp) {
  await pressButton('Save');
  return (await readStoredData(app)).locationTasks[0];
}

function adjustRadius(actionName: 'increment' | 'decrement') {
  const slider = screen.getByLabelText('Radius');
  return performAction(() =>
    fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName } }),
  );
}

test('edited details update the linked task', async () => {
  const app = await renderLocationTaskEditor();
  await typeText('Task details', 'Post the letter');

  await pressButton('Save');

  expect(await readOpenTitles(app)).toEqual(['Post the letter']);
});

test.each([
  ['a blank name', 'Place name', ' ', /^Enter a place name/],
  ['a long name', 'Place name', 'a'.repeat(101), /^Shorten the place name by 1 character/],
  ['long details', 'Task details', 'a'.repeat(1001), /^Shorten the details by 1 character/],
])('Save is disabled for %s, with the reason', async (_name, label, text, expected) => {
  await renderLocationTaskEditor();

  await typeText(label, text);

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test.each(['pinDragEnd', 'press'])('a %s on the mini-map moves the place', async eventName => {
  const app = await renderLocationTaskEditor();
  const point = { latitude: 51.501, longitude: -0.121 };

  await fireMapEvent(eventName, point);

  expect(await saveLocationTask(app)).toMatchObject(point);
});

describe('the radius', () => {
  test('is drawn on the mini-map', async () => {
    await renderLocationTaskEditor();

    await setRadius(300);

    expect(getMapProps().pins).toMatchObject([{ radiusM: 300 }]);
  });

  test('zooms the mini-map out by two levels when it is four times as large', async () => {
    await renderLocationTaskEditor();
    const initialZoom = getMapProps().region.zoom;

    await setRadius(600);

    expect(getMapProps().region.zoom).toBe(initialZoom - 2);
  });

  test.each([
    [90, 1],
    [100, 0],
  ])('of %i m shows %i hints about small circles', async (radiusM, hintCount) => {
    await renderLocationTaskEditor();

    await setRadius(radiusM);

    expect(screen.queryAllByText(/may alert early or late/)).toHaveLength(hintCount);
  });

  test('is adjusted and spoken in metres by a screen reader', async () => {
    await renderLocationTaskEditor();

    await adjustRadius('increment');

    expect(screen.getByLabelText('Radius')).toHaveAccessibilityValue({ text: '175 metres' });
  });

  test('cannot be adjusted below its minimum', async () => {
    await renderLocationTaskEditor({ locationTasks: [buildLocationTask({ radiusM: 50 })] });

    await adjustRadius('decrement');

    expect(screen.getByLabelText('Radius')).toHaveAccessibilityValue({ text: '50 metres' });
  });
});

describe('monitoring', () => {
  test('counts this place once it is turned on', async () => {
    await renderLocationTaskEditor({
      locationTasks: [buildLocationTask({ monitoring: false }), ...buildLocationTasks(2)],
    });

    await pressControl('switch', 'Monitoring');

    expect(screen.getByText('3 of 20 places monitored')).toBeOnTheScreen();
  });

  test('stays off at the limit', async () => {
    await renderLocationTaskEditor({
      locationTasks: [buildLocationTask({ monitoring: false }), ...buildLocationTasks(20)],
    });

    await pressControl('switch', 'Monitoring');

    expect(screen.getByRole('switch', { name: 'Monitoring' })).not.toBeChecked();
  });

  test('warns at the limit', async () => {
    await renderLocationTaskEditor({
      locationTasks: [buildLocationTask({ monitoring: false }), ...buildLocationTasks(20)],
    });

    await pressControl('switch', 'Monitoring');

    expect(screen.getByText('Up to 20 places can be monitored at once.')).toBeOnTheScreen();
  });

  test('stays on for one of the 20 monitored places', async () => {
    await renderLocationTaskEditor({
      locationTasks: [buildLocationTask(), ...buildLocationTasks(19)],
    });

    expect(screen.getByRole('switch', { name: 'Monitoring' })).toBeChecked();
  });
});

describe('More options', () => {
  test('is closed, with a summary of what is set', async () => {
    await renderLocationTaskEditor({
      locationTasks: [buildLocationTask({ alertOn: 'exit', activeWeekdays: [0, 6] })],
    });

    expect(
      screen.getByRole('button', { name: 'More options, On leaving · Weekends' }),
    ).toBeCollapsed();
  });

  test('saves an alert on leaving', async () => {
    const app = await renderLocationTaskEditor();
    await pressButton('More options');

    await pressControl('radio', 'When I leave');

    expect(await saveLocationTask(app)).toMatchObject({ alertOn: 'exit' });
  });

  test('saves a first date', async () => {
    const app = await renderLocationTaskEditor();
    await pressButton('More options');

    await pressControl('switch', 'Only from a date');
    await pressButton(/^First date/);
    await confirmPicker('2027-01-14');

    expect(await saveLocationTask(app)).toMatchObject({ activeFromDate: '2027-01-14' });
  });

  test('says that overnight hours end the next day', async () => {
    await renderLocationTaskEditor();
    await pressButton('More options');

    await pressControl('switch', 'Only at certain hours');
    await pressButton(/^Start time/);
    await confirmPicker('22:00');

    expect(screen.getByText('the next day')).toBeOnTheScreen();
  });

  test('saves overnight hours', async () => {
    const app = await renderLocationTaskEditor();
    await pressButton('More options');

    await pressControl('switch', 'Only at certain hours');
    await pressButton(/^Start time/);
    await confirmPicker('22:00');

    expect(await saveLocationTask(app)).toMatchObject({
      activeStartTime: '22:00',
      activeEndTime: '17:00',
    });
  });

  test('cannot be saved without a weekday', async () => {
    await renderLocationTaskEditor({ locationTasks: [buildLocationTask({ activeWeekdays: [1] })] });
    await pressButton(/^More options/);

    await pressControl('checkbox', 'Monday');

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('asks for a weekday when none is chosen', async () => {
    await renderLocationTaskEditor({ locationTasks: [buildLocationTask({ activeWeekdays: [1] })] });
    await pressButton(/^More options/);

    await pressControl('checkbox', 'Monday');

    expect(screen.getByText('Choose at least one day.')).toBeOnTheScreen();
  });
});

describe('Delete', () => {
  const tasks = [
    buildLinkedTask(),
    ...buildTasks(['Stamps', 'Envelopes'], { locationTaskId: LOCATION_TASK_ID }),
  ];

  test('says what happens to attached tasks', async () => {
    await renderLocationTaskEditor({ tasks });

    await pressButton('Delete place reminder');

    expect(screen.getByText(/The 2 attached tasks stay in your list/)).toBeOnTheScreen();
  });

  test('removes the pin', async () => {
    await renderLocationTaskEditor({ tasks });
    await pressButton('Delete place reminder');

    await pressButton('Delete');

    expect(getMapProps().pins).toEqual([]);
  });

  test('removes the geofence', async () => {
    const app = await renderLocationTaskEditor({ tasks });
    await pressButton('Delete place reminder');

    await pressButton('Delete');

    expect(app.geofenceService.regions.size).toBe(0);
  });

  test('removes only the linked task', async () => {
    const app = await renderLocationTaskEditor({ tasks });
    await pressButton('Delete place reminder');

    await pressButton('Delete');

    expect(await readOpenTitles(app)).toEqual(['Stamps', 'Envelopes']);
  });
});

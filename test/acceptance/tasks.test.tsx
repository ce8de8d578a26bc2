import { screen } from '@testing-library/react-native';
import { buildTasks, NOW } from '../factories';
import {
  closeApp,
  launchApp,
  pressButton,
  pressControl,
  renderApp,
  submitQuickAdd,
} from '../renderApp';
import { FakeWidget } from '../widget/FakeWidget';
import { readWidgetSql, WIDGET_PLATFORMS } from '../widget/nativeWidgets';

const EMPTY_MESSAGE = 'No tasks yet — add one above.';

test('1. quick add replaces the empty state with one open task', async () => {
  await renderApp();
  expect(screen.getByText(EMPTY_MESSAGE)).toBeOnTheScreen();

  await submitQuickAdd('Buy milk');

  expect(screen.getByRole('checkbox', { checked: false })).toHaveAccessibleName('Buy milk');
  expect(screen.queryByText(EMPTY_MESSAGE)).toBeNull();
});

test('2. a completed task moves under "Done (1)", struck through', async () => {
  await renderApp({ tasks: buildTasks(['Buy milk']) });

  await pressControl('checkbox', 'Buy milk');

  expect(screen.queryByText('Buy milk')).toBeNull();
  await pressButton('Done (1)');
  expect(screen.getByText('Buy milk')).toHaveStyle({ textDecorationLine: 'line-through' });
});

describe.each(WIDGET_PLATFORMS)('with the %s widget', platform => {
  test('2. completing a task refreshes the widget with a count that is lower by 1', async () => {
    const app = await renderApp({ tasks: buildTasks(['Buy milk']) });
    const widget = new FakeWidget(readWidgetSql(platform), app.sqlDriver);
    expect(await widget.readContent(NOW)).toMatchObject({ openCount: 1 });
    app.widgetBridge.refreshCount = 0;

    await pressControl('checkbox', 'Buy milk');

    expect(app.widgetBridge.refreshCount).toBe(1);
    expect(await widget.readContent(NOW)).toMatchObject({ openCount: 0 });
  });

  test('3. a task completed on the widget is done when the app opens', async () => {
    const app = await renderApp({ tasks: buildTasks(['Buy milk', 'Call the bank']) });
    const widget = new FakeWidget(readWidgetSql(platform), app.sqlDriver);
    closeApp(app);

    const { openRows } = await widget.readContent(NOW);
    await widget.setTaskDone(openRows[0].id, true, NOW);
    await launchApp(app);
    await pressButton('Done (1)');

    expect(screen.getByRole('checkbox', { name: 'Buy milk' })).toBeChecked();
    expect(screen.getByRole('checkbox', { name: 'Call the bank' })).not.toBeChecked();
  });
});

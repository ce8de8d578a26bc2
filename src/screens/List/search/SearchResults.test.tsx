import { screen } from '@testing-library/react-native';
import { buildLocationTask, buildNames, buildTask, buildTasks } from '../../../../test/factories';
import { allowLoggedErrors } from '../../../../test/fakeDevice';
import { listRowTitles, performRowAction } from '../../../../test/listScreen';
import {
  performAction,
  pressAndroidBack,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '../../../../test/renderApp';

const DATA = {
  locationTasks: [buildLocationTask()],
  tasks: [
    ...buildTasks(['Café voucher', '100% juice']),
    buildTask({ title: 'Meet Ana', note: 'At the cafe', done: true }),
  ],
};

async function searchFor(query: string) {
  await pressButton('Search');
  await typeText('Search tasks', query);
}

test.each([
  ['CAFE', ['Café voucher', 'Meet Ana']],
  ['office', ['Collect parcel']],
  ['%', ['100% juice']],
])('"%s" finds %j', async (query, expectedTitles) => {
  await renderApp(DATA);

  await searchFor(query);

  expect(listRowTitles()).toEqual(expectedTitles);
});

test('says so when nothing matches', async () => {
  await renderApp(DATA);

  await searchFor('zebra');

  expect(screen.getByText('No matching tasks')).toBeOnTheScreen();
});

test('says so when the limit cuts the results', async () => {
  await renderApp({ tasks: buildTasks(buildNames('Task', 201)) });

  await searchFor('task');

  expect(screen.getByText(/^Showing the first 200 results/)).toBeOnTheScreen();
});

test('says so when the query fails', async () => {
  allowLoggedErrors();
  const app = await renderApp(DATA);
  jest.spyOn(app.sqlDriver, 'execute').mockRejectedValue(new Error('disk I/O error'));

  await searchFor('cafe');

  expect(screen.getByText('Search didn’t work')).toBeOnTheScreen();
});

test('ignores the reply to a query that has since changed', async () => {
  const app = await renderApp(DATA);
  const resumeByQuery = new Map();
  const executeStatement = app.sqlDriver.execute.bind(app.sqlDriver);
  jest.spyOn(app.sqlDriver, 'execute').mockImplementation(async (statement, parameters) => {
    const query = parameters?.[0];
    if (query && !resumeByQuery.has(query)) {
      await new Promise(resolve => resumeByQuery.set(query, resolve));
    }
    return executeStatement(statement, parameters);
  });
  await searchFor('cafe');
  await typeText('Search tasks', 'juice');

  await performAction(resumeByQuery.get('cafe'));

  expect(listRowTitles()).toEqual([]);
});

test('moves a toggled result to the done results', async () => {
  await renderApp(DATA);
  await searchFor('cafe');

  await pressControl('checkbox', 'Café voucher');

  expect(screen.getByRole('heading', { name: 'Done (2)' })).toBeOnTheScreen();
});

test('drops a deleted result', async () => {
  await renderApp(DATA);
  await searchFor('cafe');

  await performRowAction('Meet Ana', 'delete');

  expect(listRowTitles()).toEqual(['Café voucher']);
});

test('opens a result in Task Edit', async () => {
  await renderApp(DATA);
  await searchFor('cafe');

  await pressButton(/^Meet Ana/);

  expect(screen.getByDisplayValue('At the cafe')).toBeOnTheScreen();
});

test('Android Back returns to quick add, which has kept its text', async () => {
  await renderApp(DATA);
  await typeText('Add a task', 'Ring the vet');
  await searchFor('cafe');

  await pressAndroidBack();

  expect(screen.getByLabelText('Add a task')).toHaveDisplayValue('Ring the vet');
});

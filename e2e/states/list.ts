import {
  buildLinkedTask,
  buildLocationTask,
  buildNames,
  buildTask,
  buildTasks,
  TODAY,
} from '../../test/factories';
import { startLongPressDrag, startSwipe } from '../support/gestures';
import { getQuickAdd, getRow, pasteText, swipeRowAway } from '../support/list';
import type { Preview } from '../support/Preview';
import type { ScreenState } from '../support/screenStates';

const GROCERY_LIST = '- Eggs\n- 1.5 kg flour\n- [x] Butter\n- Caster sugar';

const LONG_TEXT_DATA = {
  locationTasks: [
    buildLocationTask({ placeName: 'The big post office behind the station', monitoring: false }),
  ],
  tasks: [
    buildLinkedTask({ dueDate: TODAY, reminderTime: '17:30' }),
    buildTask({
      title: 'Ask the neighbours whether the ladder that we borrowed last spring can stay till May',
      note: 'They are away at weekends, so try on a weekday evening after six',
    }),
    buildTask({ id: 'arabic', title: 'شراء الخبز والحليب', sortOrder: 1 }),
    buildTask({ id: 'link', title: `example.com/${'order'.repeat(12)}`, sortOrder: 2 }),
  ],
};

/** A state that `arrange` reaches from the sample data. */
function defineSampleState(name: string, arrange: ScreenState['arrange']): ScreenState {
  return {
    name,
    async arrange(preview) {
      await preview.open({ data: 'sample' });
      await arrange(preview);
    },
  };
}

function pressButton({ phone }: Preview, name: string): Promise<void> {
  return phone.getByRole('button', { name, exact: true }).click();
}

async function searchTasks(preview: Preview, query: string): Promise<void> {
  await pressButton(preview, 'Search');
  await preview.phone.getByLabel('Search tasks').fill(query);
}

export const states: ScreenState[] = [
  { name: 'list-empty', arrange: preview => preview.open() },
  { name: 'list-filled', arrange: preview => preview.open({ data: 'sample' }) },
  {
    name: 'list-all-done',
    arrange: preview => preview.open({ data: { tasks: buildTasks(['Buy milk'], { done: true }) } }),
  },
  { name: 'list-long-text', arrange: preview => preview.open({ data: LONG_TEXT_DATA }) },
  {
    name: 'list-monitoring-banner',
    arrange: preview =>
      preview.open({ data: 'sample', conditions: { locationServicesEnabled: false } }),
  },
  {
    name: 'list-permission-banner',
    arrange: preview => preview.open({ data: 'sample', conditions: { locationAccess: 'none' } }),
  },
  {
    name: 'list-place-from-date',
    arrange: preview =>
      preview.open({
        data: { locationTasks: [buildLocationTask({ activeFromDate: '2027-01-14' })] },
      }),
  },
  defineSampleState('list-done-expanded', async preview => {
    await pressButton(preview, 'Done (2)');
    await preview.waitUntilIdle();
    await preview.page.mouse.wheel(0, 1000);
  }),
  defineSampleState('list-swipe', ({ phone }) =>
    startSwipe(getRow(phone, 'Collect parcel'), { x: -125 }),
  ),
  defineSampleState('list-undo', preview => swipeRowAway(preview, 'Buy milk')),
  defineSampleState('list-drag', ({ phone }) =>
    startLongPressDrag(getRow(phone, 'Buy milk'), { y: 75 }),
  ),
  defineSampleState('list-menu', preview => pressButton(preview, 'Menu')),
  defineSampleState('list-clear-confirmation', async preview => {
    await pressButton(preview, 'Menu');
    await pressButton(preview, 'Clear done tasks');
  }),
  defineSampleState('list-write-error', async preview => {
    await preview.setFault('writeFailure', true);
    await getQuickAdd(preview.phone).fill('Buy stamps');
    await pressButton(preview, 'Add');
  }),
  defineSampleState('list-search', preview => searchTasks(preview, 'ph')),
  defineSampleState('list-search-no-match', preview => searchTasks(preview, 'zebra')),
  defineSampleState('list-schedule-chip', ({ phone }) =>
    getQuickAdd(phone).fill('Pay rent every month on the 25th'),
  ),
  defineSampleState('list-date-and-place-chip', ({ phone }) =>
    getQuickAdd(phone).fill('Stamps at post office tomorrow at 2pm'),
  ),
  defineSampleState('list-title-limit', ({ phone }) =>
    getQuickAdd(phone).fill('Sort out the garage. '.repeat(10)),
  ),
  defineSampleState('list-pasted', preview => pasteText(preview, GROCERY_LIST)),
  defineSampleState('list-pasted-at-place', async preview => {
    await pasteText(preview, GROCERY_LIST);
    await preview.phone.getByRole('button', { name: 'Choose a place' }).click();
    await preview.phone.getByRole('radio', { name: 'Pharmacy' }).click();
  }),
  defineSampleState('list-pasted-too-long', preview =>
    pasteText(preview, buildNames('Item', 501).join('\n')),
  ),
];

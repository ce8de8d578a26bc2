import {
  buildLinkedTask,
  buildLocationTasks,
  buildTasks,
  LOCATION_TASK_ID,
} from '../../test/factories';
import { expect } from '../support/fixtures';
import {
  buildPostOffice,
  openEditor,
  openMap,
  pressButton,
  type OpenOptions,
} from '../support/mapActions';
import type { Preview } from '../support/Preview';
import type { ScreenState } from '../support/screenStates';

const PARCEL = buildPostOffice({
  activeFromDate: '2027-01-14',
  activeWeekdays: [1, 2, 3, 4, 5],
  activeStartTime: '09:00',
  activeEndTime: '17:00',
});

async function openNewLocationTask(preview: Preview, options: OpenOptions): Promise<void> {
  await openMap(preview, { data: {}, ...options });
  await pressButton(preview, 'Add a place reminder');
}

function scrollToButton(preview: Preview, name: string): Promise<void> {
  return preview.phone.getByRole('button', { name }).scrollIntoViewIfNeeded();
}

export const states: ScreenState[] = [
  {
    name: 'location-task-edit-new',
    async arrange(preview) {
      await openNewLocationTask(preview, {});
      await expect(preview.phone.getByRole('textbox', { name: 'Place name' })).not.toBeEmpty();
    },
  },
  {
    name: 'location-task-edit-name-loading',
    async arrange(preview) {
      await openMap(preview, { data: {}, faults: { lookupStall: true } });
      // With the clock stopped, the lookup cannot time out.
      await preview.page.clock.setFixedTime(Date.now());
      await pressButton(preview, 'Add a place reminder');
    },
  },
  {
    name: 'location-task-edit-existing',
    arrange: preview =>
      openEditor(preview, { data: { locationTasks: [buildPostOffice({ radiusM: 300 })] } }),
  },
  {
    name: 'location-task-edit-small-radius',
    arrange: preview =>
      openEditor(preview, { data: { locationTasks: [buildPostOffice({ radiusM: 60 })] } }),
  },
  {
    name: 'location-task-edit-options-summary',
    async arrange(preview) {
      await openEditor(preview, { data: { locationTasks: [PARCEL] } });
      await scrollToButton(preview, 'Delete place reminder');
    },
  },
  {
    name: 'location-task-edit-more-options',
    async arrange(preview) {
      await openEditor(preview, { data: { locationTasks: [PARCEL] } });
      await pressButton(preview, /^More options/);
      await expect(preview.phone.getByRole('checkbox', { name: 'Monday' })).toBeInViewport();
    },
  },
  {
    name: 'location-task-edit-limit',
    async arrange(preview) {
      await openNewLocationTask(preview, {
        data: { locationTasks: buildLocationTasks(20) },
        isOnline: false,
      });
      await scrollToButton(preview, 'More options');
    },
  },
  {
    name: 'location-task-edit-no-map',
    arrange: preview =>
      openNewLocationTask(preview, { mapAvailability: 'no-play-services', isOnline: false }),
  },
  {
    name: 'location-task-edit-delete',
    async arrange(preview) {
      const attachedTasks = buildTasks(['Buy stamps', 'Post the card'], {
        locationTaskId: LOCATION_TASK_ID,
      });
      await openEditor(preview, {
        data: { locationTasks: [buildPostOffice()], tasks: [buildLinkedTask(), ...attachedTasks] },
      });
      await pressButton(preview, 'Delete place reminder');
    },
  },
];

import { HOME_POINT } from '../../dev/sampleData/samplePlaces';
import { HOUR_MS } from '../../src/domain/duration';
import type { LocationTask } from '../../src/domain/locationTask';
import {
  buildLinkedTask,
  buildLocationTasks,
  buildTasks,
  LOCATION_TASK_ID,
  NOW,
} from '../../test/factories';
import { expect } from '../support/fixtures';
import {
  buildPostOffice,
  openCard,
  openMap,
  pressButton,
  searchPlaces,
  toggleSwitch,
  type OpenOptions,
} from '../support/mapActions';
import type { Preview } from '../support/Preview';
import type { ScreenState } from '../support/screenStates';

function createCardState(name: string, overrides: Partial<LocationTask>): ScreenState {
  return {
    name: `map-card-${name}`,
    arrange: preview =>
      openCard(preview, { data: { locationTasks: [buildPostOffice(overrides)] } }),
  };
}

function createSearchState(name: string, text: string, isOnline = true): ScreenState {
  return {
    name: `map-search-${name}`,
    async arrange(preview) {
      await openMap(preview, { data: 'sample', isOnline });
      await searchPlaces(preview, text);
    },
  };
}

async function openList(preview: Preview, options: OpenOptions): Promise<void> {
  await openMap(preview, options);
  await pressButton(preview, 'Show list');
}

export const states: ScreenState[] = [
  { name: 'map-empty', arrange: preview => openMap(preview, { data: {} }) },
  { name: 'map-pins', arrange: preview => openMap(preview, { data: 'sample' }) },
  { name: 'map-card-on', arrange: preview => openCard(preview, { data: 'sample' }) },
  createCardState('off', { monitoring: false }),
  createCardState('snoozed', { snoozedUntil: NOW + HOUR_MS }),
  createCardState('here-now', { ...HOME_POINT, insideState: 'inside' }),
  createCardState('waiting', {
    activeFromDate: '2027-01-14',
    activeStartTime: '09:00',
    activeEndTime: '17:00',
  }),
  createCardState('long-text', {
    placeName: 'Post Office and Parcel Collection Point behind the Old Railway Station',
    details:
      'Collect the parcel that could not be delivered on Tuesday\nאיסוף חבילה\nBring photo ID and the red card',
  }),
  {
    name: 'map-card-not-working',
    async arrange(preview) {
      await openCard(preview, { data: 'sample' });
      await preview.setConditions({ locationAccess: 'whileInUse' });
    },
  },
  {
    name: 'map-card-tasks',
    async arrange(preview) {
      const attachedTasks = buildTasks(['Buy stamps', 'Post the card'], {
        locationTaskId: LOCATION_TASK_ID,
      });
      await openCard(preview, {
        data: { locationTasks: [buildPostOffice()], tasks: [buildLinkedTask(), ...attachedTasks] },
      });
      await preview.phone.getByRole('checkbox', { name: 'Buy stamps' }).click();
    },
  },
  { name: 'map-list', arrange: preview => openList(preview, { data: 'sample' }) },
  { name: 'map-list-empty', arrange: preview => openList(preview, { data: {} }) },
  {
    name: 'map-list-not-working',
    arrange: preview =>
      openList(preview, { data: 'sample', conditions: { preciseLocation: false } }),
  },
  createSearchState('results', 'post'),
  createSearchState('coordinates', '37.7648, -122.4499'),
  createSearchState('short-link', 'https://maps.app.goo.gl/abc123'),
  createSearchState('no-match', 'corner shop'),
  createSearchState('offline', 'post', false),
  {
    name: 'map-no-permission',
    async arrange(preview) {
      await openMap(preview);
      await pressButton(preview, 'Show my position');
      await preview.answerPermissionPrompt('deny');
      await expect(preview.phone.getByText('Waylist can’t see where you are')).toBeVisible();
    },
  },
  {
    name: 'map-refusal',
    async arrange(preview) {
      await openCard(preview, {
        data: { locationTasks: [buildPostOffice({ monitoring: false })] },
        conditions: { locationAccess: 'whileInUse' },
      });
      await toggleSwitch(preview, 'Monitoring');
      await pressButton(preview, 'Not now');
    },
  },
  {
    name: 'map-limit',
    async arrange(preview) {
      const locationTasks = [buildPostOffice({ monitoring: false }), ...buildLocationTasks(20)];
      await openCard(preview, { data: { locationTasks } });
      await toggleSwitch(preview, 'Monitoring');
    },
  },
  {
    name: 'map-unavailable',
    arrange: preview => openMap(preview, { data: 'sample', mapAvailability: 'no-api-key' }),
  },
];

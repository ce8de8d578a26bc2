import { FRESH_INSTALL_CONDITIONS } from '../../test/fakes/FakePermissionService';
import { expect } from '../support/fixtures';
import {
  buildPostOffice,
  openMap,
  pressButton,
  toggleSwitch,
  type OpenOptions,
} from '../support/mapActions';
import type { Preview } from '../support/Preview';
import type { ScreenState } from '../support/screenStates';

const BACKGROUND_STEP: OpenOptions = {
  conditions: { locationAccess: 'whileInUse', notificationsAllowed: false },
};

async function openPermissions(preview: Preview, options: OpenOptions): Promise<void> {
  await openMap(preview, {
    data: { locationTasks: [buildPostOffice({ monitoring: false })] },
    // The list view needs no WebGL, so it starts faster.
    mapAvailability: 'no-api-key',
    ...options,
  });
  await toggleSwitch(preview, 'Monitor Post Office');
  await expect(preview.phone.getByText(/^Step \d of 3$/)).toBeVisible();
}

async function denyPrompt(preview: Preview, options: OpenOptions): Promise<void> {
  await openPermissions(preview, options);
  await pressButton(preview, 'Continue');
  await preview.answerPermissionPrompt('deny');
}

export const states: ScreenState[] = [
  {
    name: 'permissions-location',
    arrange: preview => openPermissions(preview, { conditions: FRESH_INSTALL_CONDITIONS }),
  },
  {
    name: 'permissions-precise',
    arrange: preview => openPermissions(preview, { conditions: { preciseLocation: false } }),
  },
  { name: 'permissions-background', arrange: preview => openPermissions(preview, BACKGROUND_STEP) },
  {
    name: 'permissions-notifications',
    arrange: preview => openPermissions(preview, { conditions: { notificationsAllowed: false } }),
  },
  { name: 'permissions-denied', arrange: preview => denyPrompt(preview, BACKGROUND_STEP) },
  {
    name: 'permissions-blocked',
    arrange: preview => denyPrompt(preview, { ...BACKGROUND_STEP, platform: 'ios' }),
  },
];

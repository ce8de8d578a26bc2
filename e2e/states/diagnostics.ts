import { DAY_MS, HOUR_MS } from '../../src/domain/duration';
import type { TransitionLogEntry } from '../../src/domain/transitionLog';
import {
  buildLocationTask,
  buildLocationTasks,
  buildTask,
  LOCATION_TASK_ID,
  NOW,
  TODAY,
} from '../../test/factories';
import type { Preview } from '../support/Preview';
import type { ScreenState } from '../support/screenStates';
import { pressSettingsButton } from '../support/settingsActions';

const OUTCOMES = [
  'notifications-off',
  'position-drift',
  'outside-window',
  'snoozed',
  'alerted',
] as const;

const OLDER_ENTRIES = OUTCOMES.map((outcome, index): TransitionLogEntry => {
  const occurredAt = NOW - 2 * DAY_MS + index * 11 * HOUR_MS;
  return {
    id: outcome,
    locationTaskId: LOCATION_TASK_ID,
    type: 'enter',
    occurredAt,
    outcome,
    relatedAt: occurredAt + HOUR_MS,
  };
});

function defineState(
  name: string,
  options: Parameters<Preview['open']>[0],
  interact?: (preview: Preview) => Promise<void>,
): ScreenState {
  return {
    name: `diagnostics-${name}`,
    async arrange(preview) {
      await preview.open(options);
      await pressSettingsButton(preview, 'Alert check');
      await interact?.(preview);
    },
  };
}

function scrollToActivity({ phone }: Preview): Promise<void> {
  return phone.getByText('Recent activity').evaluate(label => label.scrollIntoView());
}

export const states: ScreenState[] = [
  defineState('ready', { data: 'sample' }),
  defineState('fresh-install', {}),
  defineState('late', { data: 'sample', conditions: { backgroundRestricted: true } }),
  defineState('blocked', {
    data: {
      locationTasks: buildLocationTasks(3),
      tasks: [buildTask({ dueDate: TODAY, reminderTime: '18:00' })],
    },
    conditions: {
      locationAccess: 'whileInUse',
      locationServicesEnabled: false,
      alertChannel: 'silent',
      exactAlarmsAllowed: false,
    },
  }),
  defineState('registration-failed', { data: 'sample', faults: { registrationRefusal: true } }),
  defineState('test-alert-ios', { data: 'sample', platform: 'ios' }, ({ phone }) =>
    phone.getByRole('button', { name: 'Send a test alert' }).click(),
  ),
  defineState('activity', { data: 'sample' }, scrollToActivity),
  defineState(
    'older-activity',
    {
      data: {
        locationTasks: [
          buildLocationTask({ placeName: 'Haight Street Community Hardware and Garden Centre' }),
        ],
        logEntries: OLDER_ENTRIES,
      },
    },
    scrollToActivity,
  ),
  defineState('no-activity', {}, scrollToActivity),
  defineState('clear-confirmation', { data: 'sample' }, ({ phone }) =>
    phone.getByRole('button', { name: 'Clear activity' }).click(),
  ),
];

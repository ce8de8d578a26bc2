import type { DeviceInfo } from '../../platform/deviceInfo/DeviceInfo';
import type { Permission } from '../../platform/permissions/PermissionService';

type PlatformName = DeviceInfo['platform'];

/** `preciseLocation` is the first step when only approximate location is granted. */
type StepTopic = Permission | 'preciseLocation';
export type StepPhase = 'explanation' | 'denied' | 'blocked';

interface TopicText {
  title: string;
  purpose: string;
  refusalTitle: string;
  consequence: string;
  /** What to choose in the system's prompt. */
  promptChoice: Record<PlatformName, string>;
  /** What to do on the app's page of the system settings. */
  settingsPath: Record<PlatformName, string>;
}

const LOCATION_SETTINGS_PATH = {
  android: 'open Permissions, then Location, and choose “Allow all the time”',
  ios: 'open Location and choose “Always”',
};

const TOPIC_TEXTS: Record<StepTopic, TopicText> = {
  foregroundLocation: {
    title: 'Get reminded at the right place',
    purpose: 'Waylist uses your location to notice when you reach a place you pinned.',
    refusalTitle: 'Location wasn’t allowed',
    consequence: 'Without it, Waylist can’t tell when you arrive.',
    promptChoice: { android: '“While using the app”', ios: '“Allow While Using App”' },
    settingsPath: LOCATION_SETTINGS_PATH,
  },
  preciseLocation: {
    title: 'Turn on precise location',
    purpose:
      'An approximate location can be over a kilometre out, so it can’t tell when you arrive.',
    refusalTitle: 'Turn on precise location',
    consequence: 'An approximate location can’t tell when you arrive.',
    promptChoice: { android: '“Change to precise location”', ios: '“Precise: On”' },
    settingsPath: {
      android: 'open Permissions, then Location, and turn on “Use precise location”',
      ios: 'open Location and turn on “Precise Location”',
    },
  },
  backgroundLocation: {
    title: 'Get alerts while the app is closed',
    purpose:
      'Waylist uses your location in the background only to notice when you reach a place you pinned.',
    refusalTitle: 'Background location wasn’t allowed',
    consequence: 'Without it, place reminders can’t ring.',
    promptChoice: { android: '“Allow all the time”', ios: '“Change to Always Allow”' },
    settingsPath: LOCATION_SETTINGS_PATH,
  },
  notifications: {
    title: 'Hear it when you arrive',
    purpose: 'Each reminder comes as a notification, with the sound and vibration that you choose.',
    refusalTitle: 'Notifications weren’t allowed',
    consequence: 'Without them, reminders can’t ring.',
    promptChoice: { android: '“Allow”', ios: '“Allow”' },
    settingsPath: {
      android: 'turn on Waylist’s notifications',
      ios: 'turn on “Allow Notifications”',
    },
  },
};

export function getStepText(
  topic: StepTopic,
  phase: StepPhase,
  platform: PlatformName,
): { title: string; message: string } {
  const { title, purpose, refusalTitle, consequence, promptChoice, settingsPath } =
    TOPIC_TEXTS[topic];
  switch (phase) {
    case 'explanation':
      return { title, message: `${purpose} On the next screen, choose ${promptChoice[platform]}.` };
    case 'denied':
      return {
        title: refusalTitle,
        message: `${consequence} Try again and choose ${promptChoice[platform]}.`,
      };
    case 'blocked':
      return {
        title: refusalTitle,
        message: `${consequence} In your phone’s settings, ${settingsPath[platform]}.`,
      };
  }
}

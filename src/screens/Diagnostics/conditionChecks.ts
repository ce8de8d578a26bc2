import { MONITORING_MESSAGES } from '../../components/feedback/monitoringMessages';
import {
  listBlockingConditions,
  type AlertConditions,
  type BlockingCondition,
} from '../../domain/alertConditions';
import type { Fix } from '../../hooks/useFix';
import type { DiagnosticCheck, DiagnosticInput } from './DiagnosticCheck';

/** One setting of the device, before it is known whether a reminder depends on it. */
export type ConditionCheck = Omit<DiagnosticCheck, 'result'>;

const LOCATION_CONDITIONS: BlockingCondition[] = [
  'location-denied',
  'location-approximate',
  'background-location-denied',
];

const NOTIFICATION_SETTINGS: Fix = { type: 'systemSettings', page: 'notifications' };

export function checkLocation({ conditions }: DiagnosticInput): ConditionCheck {
  const cause = listBlockingConditions(conditions).find(condition =>
    LOCATION_CONDITIONS.includes(condition),
  );
  return {
    id: 'location',
    title: 'Location',
    statusText: describeLocationGrant(conditions),
    problem: cause && {
      impact: 'blocked',
      consequence: MONITORING_MESSAGES[cause].message,
      fix: { type: 'permissionFlow' },
    },
  };
}

function describeLocationGrant({ locationAccess, preciseLocation }: AlertConditions): string {
  if (locationAccess === 'none') {
    return 'Not allowed';
  }
  const access = locationAccess === 'always' ? 'Always' : 'Only while in use';
  return `${access}, ${preciseLocation ? 'precise' : 'approximate'}`;
}

export function checkLocationServices({ conditions, platform }: DiagnosticInput): ConditionCheck {
  const check = { id: 'locationServices', title: 'Phone’s location' } as const;
  if (conditions.locationServicesEnabled) {
    return { ...check, statusText: 'Switched on' };
  }
  return {
    ...check,
    statusText: 'Switched off',
    problem: {
      impact: 'blocked',
      consequence: 'Place reminders can’t ring while your phone’s location is off.',
      fix: { type: 'systemSettings', page: 'locationServices' },
      instruction:
        platform === 'ios'
          ? 'In Settings, open Privacy & Security, then Location Services.'
          : undefined,
    },
  };
}

export function checkNotifications({ conditions }: DiagnosticInput): ConditionCheck {
  const check = { id: 'notifications', title: 'Notifications' } as const;
  if (!conditions.notificationsAllowed) {
    const consequence = MONITORING_MESSAGES['notifications-denied'].message;
    return {
      ...check,
      statusText: 'Not allowed',
      problem: { impact: 'blocked', consequence, fix: { type: 'notificationPrompt' } },
    };
  }
  switch (conditions.alertChannel) {
    case 'audible':
      return { ...check, statusText: 'Allowed, with sound' };
    case 'silent':
      return {
        ...check,
        statusText: 'Sound is off',
        problem: {
          impact: 'silent',
          consequence: 'Your phone shows Waylist’s alerts without a sound.',
          fix: NOTIFICATION_SETTINGS,
        },
      };
    case 'blocked':
      return {
        ...check,
        statusText: 'Reminders are off',
        problem: {
          impact: 'blocked',
          consequence: MONITORING_MESSAGES['channel-blocked'].message,
          fix: NOTIFICATION_SETTINGS,
        },
      };
  }
}

const BACKGROUND_TEXTS = {
  android: {
    title: 'Battery',
    passedText: 'Not restricted',
    failedText: 'Restricted',
    consequence: 'Battery saving can pause Waylist while it is closed.',
    instruction: 'In Waylist’s battery settings, allow use in the background.',
  },
  ios: {
    title: 'Background App Refresh',
    passedText: 'On',
    failedText: 'Off',
    consequence: 'Without Background App Refresh, your phone may not wake Waylist.',
    instruction: 'Low Power Mode also turns it off.',
  },
};

export function checkBackground({ conditions, platform }: DiagnosticInput): ConditionCheck {
  const { title, passedText, failedText, consequence, instruction } = BACKGROUND_TEXTS[platform];
  if (!conditions.backgroundRestricted) {
    return { id: 'background', title, statusText: passedText };
  }
  return {
    id: 'background',
    title,
    statusText: failedText,
    problem: {
      impact: 'late',
      consequence,
      instruction,
      fix: { type: 'systemSettings', page: 'app' },
    },
  };
}

export function checkExactAlarms({ conditions }: DiagnosticInput): ConditionCheck {
  const check = { id: 'exactAlarms', title: 'Exact alarms' } as const;
  if (conditions.exactAlarmsAllowed) {
    return { ...check, statusText: 'Allowed' };
  }
  return {
    ...check,
    statusText: 'Not allowed',
    problem: {
      impact: 'late',
      consequence: 'Timed reminders can be late until Waylist may set exact alarms.',
      fix: { type: 'systemSettings', page: 'exactAlarms' },
    },
  };
}

export function checkGeofencing({ conditions, platform }: DiagnosticInput): ConditionCheck {
  const isAndroid = platform === 'android';
  const check = {
    id: 'geofencing',
    title: isAndroid ? 'Play services' : 'Place monitoring',
  } as const;
  if (conditions.geofencingAvailable) {
    return { ...check, statusText: 'Available' };
  }
  return {
    ...check,
    statusText: 'Not available',
    problem: {
      impact: 'blocked',
      consequence: 'This phone lacks the system service that watches places.',
      fix: { type: 'retry' },
      instruction: isAndroid ? 'Install, turn on or update Google Play services first.' : undefined,
    },
  };
}

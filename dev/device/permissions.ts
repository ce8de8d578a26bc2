import type { AlertConditions } from '../../src/domain/alertConditions';
import type {
  Permission,
  PermissionService,
} from '../../src/platform/permissions/PermissionService';
import { CONDITIONS_AFTER_GRANT } from '../../test/fakes/FakePermissionService';
import { useDeviceStore } from './deviceStore';
import { leaveApp } from './lifecycle';
import { useSessionStore } from './sessionStore';

/** After this many denials the system no longer prompts. */
const MAX_DENIAL_COUNTS = { android: 2, ios: 1 };

export function setConditions(changes: Partial<AlertConditions>): void {
  useDeviceStore.setState(state => ({ conditions: { ...state.conditions, ...changes } }));
}

function isGranted(permission: Permission): boolean {
  const { conditions } = useDeviceStore.getState();
  return {
    foregroundLocation: conditions.locationAccess !== 'none' && conditions.preciseLocation,
    backgroundLocation: conditions.locationAccess === 'always',
    notifications: conditions.notificationsAllowed,
  }[permission];
}

function isBlocked(permission: Permission): boolean {
  const { denialCounts, platform } = useDeviceStore.getState();
  return (denialCounts[permission] ?? 0) >= MAX_DENIAL_COUNTS[platform];
}

async function showPrompt(permission: Permission): Promise<void> {
  const isAllowed = await new Promise<boolean>(resolve =>
    useSessionStore.setState({ permissionPrompt: { permission, resolve } }),
  );
  useSessionStore.setState({ permissionPrompt: null });
  const { conditions, denialCounts } = useDeviceStore.getState();
  if (!isAllowed) {
    const denialCount = (denialCounts[permission] ?? 0) + 1;
    useDeviceStore.setState({ denialCounts: { ...denialCounts, [permission]: denialCount } });
  } else if (permission === 'foregroundLocation' && conditions.locationAccess !== 'none') {
    setConditions({ preciseLocation: true });
  } else {
    setConditions(CONDITIONS_AFTER_GRANT[permission]);
  }
}

export const permissionService: PermissionService = {
  getConditions: async () => useDeviceStore.getState().conditions,

  async request(permission) {
    if (!isGranted(permission) && !isBlocked(permission)) {
      await showPrompt(permission);
    }
    if (isGranted(permission)) {
      return 'granted';
    }
    return isBlocked(permission) ? 'blocked' : 'denied';
  },

  openSettings: async () => leaveApp('systemSettings'),

  onConditionsChange: listener =>
    useDeviceStore.subscribe(
      state => state.conditions,
      () => listener(),
    ),
};

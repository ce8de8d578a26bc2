import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Navigation from 'lucide-react-native/icons/navigation';
import Radar from 'lucide-react-native/icons/radar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { RowGroup } from '../../components/cards/Card';
import { CardRow } from '../../components/cards/CardRow';
import { Icon } from '../../components/Icon';
import type { Permission } from '../../platform/permissions/PermissionService';
import { PERMISSION_STEPS } from './permissionSteps';

export const STEP_ROWS: Record<Permission, { icon: LucideIcon; title: string }> = {
  foregroundLocation: { icon: Navigation, title: 'Location' },
  backgroundLocation: { icon: Radar, title: 'Location all the time' },
  notifications: { icon: Bell, title: 'Notifications' },
};

interface StepChecklistProps {
  /** The first one is the current step. */
  missingPermissions: Permission[];
  isRefused: boolean;
}

export function StepChecklist({ missingPermissions, isRefused }: StepChecklistProps): ReactNode {
  const currentTone = isRefused ? 'warning' : 'primary';
  return (
    <RowGroup>
      {PERMISSION_STEPS.map(permission => {
        const isCurrent = permission === missingPermissions[0];
        return (
          <CardRow
            key={permission}
            {...STEP_ROWS[permission]}
            tone={isCurrent ? currentTone : 'neutral'}
          >
            {isCurrent && <Badge tone={currentTone} label={isRefused ? 'Needed' : 'Next'} />}
            {!missingPermissions.includes(permission) && (
              <View accessible role="img" aria-label="Allowed">
                <Icon icon={CircleCheck} color="primary" size={22} />
              </View>
            )}
          </CardRow>
        );
      })}
    </RowGroup>
  );
}

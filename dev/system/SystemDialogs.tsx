import type { ReactNode } from 'react';
import type { Permission } from '../../src/platform/permissions/PermissionService';
import { enterForeground } from '../device/lifecycle';
import { ConditionFields } from '../panel/ConditionFields';

const PROMPT_TITLES: Record<Permission, string> = {
  foregroundLocation: 'Allow Waylist to use your precise location?',
  backgroundLocation: 'Allow Waylist to use your location all the time?',
  notifications: 'Allow Waylist to send you notifications?',
};

function SystemDialog({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <div className="scrim">
      <div className="system-dialog" role="dialog" aria-modal aria-label={title}>
        <h2>{title}</h2>
        {children}
      </div>
    </div>
  );
}

interface PermissionPromptProps {
  permission: Permission;
  onAnswer(isAllowed: boolean): void;
}

export function PermissionPrompt({ permission, onAnswer }: PermissionPromptProps): ReactNode {
  return (
    <SystemDialog title={PROMPT_TITLES[permission]}>
      <button className="button tinted" onClick={() => onAnswer(true)}>
        Allow
      </button>
      <button className="button" onClick={() => onAnswer(false)}>
        Don’t allow
      </button>
    </SystemDialog>
  );
}

export function SystemSettings(): ReactNode {
  return (
    <SystemDialog title="System settings">
      <ConditionFields />
      <button className="button tinted" onClick={enterForeground}>
        Back to Waylist
      </button>
    </SystemDialog>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { showErrorToast } from '../components/feedback/ErrorToast';
import type { SystemSettingsPage } from '../platform/permissions/PermissionService';
import { retryRegistrations } from '../redux/thunks/diagnosticsThunks';
import { requestPermission } from '../redux/thunks/monitoringThunks';
import { useAnnouncement } from './useAnnouncement';
import { useAppDispatch } from './useAppStore';
import { useCommit } from './useCommit';
import { useExclusiveAction } from './useExclusiveAction';
import { useSystemSettings } from './useSystemSettings';

const BLOCKED_PROMPT_TEXT = 'Your phone won’t ask again. Allow them in its settings.';

export type Fix =
  | { type: 'permissionFlow' }
  | { type: 'notificationPrompt' }
  | { type: 'retry' }
  | { type: 'systemSettings'; page: SystemSettingsPage };

interface FixAction {
  label: string;
  instruction?: string;
  isBusy?: boolean;
  onPress(): void;
}

/** Returns the button that fixes a problem, and the instruction to show with it. */
export function useFix(fix: Fix, instruction?: string): FixAction {
  const dispatch = useAppDispatch();
  const commit = useCommit();
  const navigation = useNavigation();
  const openSystemSettings = useSystemSettings();
  const { runAction, runningAction, failure } = useExclusiveAction();
  // Only a request reveals that the system no longer prompts.
  const [isPromptBlocked, setIsPromptBlocked] = useState(false);
  const isBusy = runningAction !== null;

  useAnnouncement(isPromptBlocked ? BLOCKED_PROMPT_TEXT : null);

  async function showPrompt(): Promise<void> {
    setIsPromptBlocked((await dispatch(requestPermission('notifications'))) === 'blocked');
  }

  async function retryMonitoring(): Promise<void> {
    const result = await commit(retryRegistrations());
    if (result.isSaved && !result.value) {
      showErrorToast({
        title: 'That didn’t work',
        message: 'Your phone still won’t watch places. Restarting it may help.',
      });
    }
  }

  switch (fix.type) {
    case 'systemSettings':
      return { label: 'Open settings', instruction, onPress: () => openSystemSettings(fix.page) };
    case 'permissionFlow':
      return { label: 'Set up', onPress: () => navigation.navigate('Permissions') };
    case 'retry':
      return {
        label: 'Try again',
        instruction,
        isBusy,
        onPress: () => runAction('retryMonitoring', retryMonitoring),
      };
    case 'notificationPrompt':
      return isPromptBlocked || failure
        ? {
            label: 'Open settings',
            instruction: BLOCKED_PROMPT_TEXT,
            onPress: () => openSystemSettings('notifications'),
          }
        : { label: 'Turn on', isBusy, onPress: () => runAction('showPrompt', showPrompt) };
  }
}

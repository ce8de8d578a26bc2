import {
  CommonActions,
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { logError } from '../utils/errors';
import { WRITE_ERROR } from './useCommit';

/** A write that ends an editor. It may resolve to the navigation action to leave with. */
export type EditorOperation = () => Promise<NavigationAction | void>;

interface EditorExit {
  hasFailed: boolean;
  isConfirmingDiscard: boolean;
  /** Runs `operation` once and leaves. If it rejects, the editor stays with its text. */
  submitOperation(operation: EditorOperation): Promise<void>;
  confirmDiscard(): void;
  cancelDiscard(): void;
}

/** While `isDirty`, Cancel, swipe-down and Android Back ask before they leave the editor. */
export function useEditorExit(isDirty: boolean): EditorExit {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  // A ref, because a second tap can arrive before React renders again.
  const phase = useRef<'editing' | 'submitting' | 'submitted'>('editing');

  usePreventRemove(isDirty, ({ data }) => {
    if (phase.current === 'submitted') {
      navigation.dispatch(data.action);
    } else if (phase.current === 'editing') {
      setBlockedAction(data.action);
    }
  });

  async function submitOperation(operation: EditorOperation): Promise<void> {
    if (phase.current !== 'editing') {
      return;
    }
    phase.current = 'submitting';
    try {
      const exitAction = await operation();
      phase.current = 'submitted';
      if (navigation.isFocused()) {
        navigation.dispatch(exitAction ?? CommonActions.goBack());
      }
    } catch (error) {
      logError('submitOperation', error);
      phase.current = 'editing';
      setHasFailed(true);
      AccessibilityInfo.announceForAccessibility(WRITE_ERROR.title);
    }
  }

  return {
    hasFailed,
    isConfirmingDiscard: blockedAction !== null,
    submitOperation,
    confirmDiscard() {
      setBlockedAction(null);
      if (blockedAction) {
        navigation.dispatch(blockedAction);
      }
    },
    cancelDiscard: () => setBlockedAction(null),
  };
}

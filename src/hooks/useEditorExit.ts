import {
  CommonActions,
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useRef, useState } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { logError } from '../utils/errors';
import { WRITE_ERROR } from './useCommit';

/** Most writes end sooner, and a spinner would only flicker. A geofence can take seconds. */
const BUSY_DELAY_MS = 250;

type OperationName = 'save' | 'delete';

/** A write that ends an editor. It may resolve to the navigation action to leave with. */
export type EditorOperation = () => Promise<NavigationAction | void>;

interface EditorExit {
  /** The operation that has been running for longer than `BUSY_DELAY_MS`. */
  busyOperation: OperationName | null;
  hasFailed: boolean;
  isConfirmingDiscard: boolean;
  /** Runs `operation` once and leaves. If it rejects, the editor stays with its text. */
  submitOperation(name: OperationName, operation: EditorOperation): Promise<void>;
  clearFailure(): void;
  confirmDiscard(): void;
  cancelDiscard(): void;
}

/** While `isDirty`, Cancel, swipe-down and Android Back ask before they leave the editor. */
export function useEditorExit(isDirty: boolean): EditorExit {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const [busyOperation, setBusyOperation] = useState<OperationName | null>(null);
  // A ref, because a second tap can arrive before React renders again.
  const phase = useRef<'editing' | 'submitting' | 'submitted'>('editing');
  // A request to leave that arrived during the operation, such as a press on a notification.
  const deferredAction = useRef<NavigationAction | null>(null);

  usePreventRemove(isDirty || busyOperation !== null, ({ data }) => {
    if (phase.current === 'editing') {
      setBlockedAction(data.action);
    } else if (phase.current === 'submitting') {
      deferredAction.current = data.action;
    } else {
      navigation.dispatch(data.action);
    }
  });

  async function submitOperation(name: OperationName, operation: EditorOperation): Promise<void> {
    if (phase.current !== 'editing') {
      return;
    }
    phase.current = 'submitting';
    Keyboard.dismiss();
    const timeoutId = setTimeout(() => setBusyOperation(name), BUSY_DELAY_MS);
    try {
      const exitAction = await operation();
      phase.current = 'submitted';
      if (navigation.isFocused()) {
        navigation.dispatch(exitAction ?? deferredAction.current ?? CommonActions.goBack());
      }
    } catch (error) {
      logError(`submitOperation(${name})`, error);
      phase.current = 'editing';
      deferredAction.current = null;
      setBusyOperation(null);
      setHasFailed(true);
      AccessibilityInfo.announceForAccessibility(WRITE_ERROR.title);
    } finally {
      clearTimeout(timeoutId);
    }
  }

  return {
    busyOperation,
    hasFailed,
    isConfirmingDiscard: blockedAction !== null,
    submitOperation,
    clearFailure: () => setHasFailed(false),
    confirmDiscard() {
      setBlockedAction(null);
      if (blockedAction) {
        navigation.dispatch(blockedAction);
      }
    },
    cancelDiscard: () => setBlockedAction(null),
  };
}

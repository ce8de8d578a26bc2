import { useRef, useState } from 'react';
import { logError } from '../utils/errors';

interface ActionFailure<ActionName> {
  actionName: ActionName;
  error: unknown;
}

export interface ActionStatus<ActionName> {
  runningAction: ActionName | null;
  /** Of the latest action. */
  failure: ActionFailure<ActionName> | null;
  clearFailure(): void;
}

interface ExclusiveAction<ActionName> extends ActionStatus<ActionName> {
  /** Does nothing while another action runs. Never rejects. */
  runAction(actionName: ActionName, operation: () => Promise<void>): Promise<void>;
}

/** Runs a screen's slow actions one at a time. */
export function useExclusiveAction<ActionName extends string>(): ExclusiveAction<ActionName> {
  const [runningAction, setRunningAction] = useState<ActionName | null>(null);
  const [failure, setFailure] = useState<ActionFailure<ActionName> | null>(null);
  // A ref, because a second tap can arrive before React renders again.
  const isRunning = useRef(false);

  async function runAction(actionName: ActionName, operation: () => Promise<void>): Promise<void> {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setRunningAction(actionName);
    setFailure(null);
    await operation().catch(error => {
      logError(actionName, error);
      setFailure({ actionName, error });
    });
    isRunning.current = false;
    setRunningAction(null);
  }

  return { runningAction, failure, runAction, clearFailure: () => setFailure(null) };
}

import { AccessibilityInfo, type AccessibilityProps } from 'react-native';
import { useCommit } from '../../../hooks/useCommit';
import { moveTaskByOffset } from '../../../redux/thunks/taskOrderThunks';
import { deleteTask } from '../../../redux/thunks/taskThunks';

interface RowActionOptions {
  canMoveUp: boolean;
  canMoveDown: boolean;
}

/** The screen-reader equivalents of swipe and drag. */
export function useRowActions(
  taskId: string,
  { canMoveUp, canMoveDown }: RowActionOptions,
): Pick<AccessibilityProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  const commit = useCommit();

  async function moveRow(offset: number): Promise<void> {
    const result = await commit(moveTaskByOffset(taskId, offset));
    if (result.isSaved && result.value !== null) {
      AccessibilityInfo.announceForAccessibility(`Moved to position ${result.value + 1}`);
    }
  }

  return {
    accessibilityActions: [
      ...(canMoveUp ? [{ name: 'moveUp', label: 'Move up' }] : []),
      ...(canMoveDown ? [{ name: 'moveDown', label: 'Move down' }] : []),
      { name: 'delete', label: 'Delete' },
    ],
    onAccessibilityAction({ nativeEvent: { actionName } }) {
      switch (actionName) {
        case 'moveUp':
          return moveRow(-1);
        case 'moveDown':
          return moveRow(1);
        case 'delete':
          return commit(deleteTask(taskId));
      }
    },
  };
}

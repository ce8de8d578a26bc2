import { useNavigation } from '@react-navigation/native';
import isDeepEqual from 'fast-deep-equal';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { memo, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { GestureDetector, Touchable, useCompetingGestures } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { AppText } from '../../../components/AppText';
import { CardSegment } from '../../../components/cards/CardSegment';
import { AppPressable } from '../../../components/controls/AppPressable';
import { Icon } from '../../../components/Icon';
import { useAppSelector } from '../../../hooks/useAppStore';
import { CHROME_MAX_FONT_SCALE } from '../../../theme/tokens';
import { useDragGesture } from '../drag/useDragGesture';
import type { DragHandlers } from '../drag/useTaskDrag';
import type { TaskItem } from '../listItems';
import type { ToggleHandler } from '../useTaskToggles';
import { RowCheckmark } from './RowCheckmark';
import { describeBadges, selectTaskBadges } from './taskBadges';
import { useStyles } from './TaskRow.styles';
import { TaskSummary } from './TaskSummary';
import { useRowActions } from './useRowActions';
import { useSwipeToDelete } from './useSwipeToDelete';

interface TaskRowProps extends Omit<TaskItem, 'type' | 'key'> {
  onToggle: ToggleHandler;
  /** Absent if the row cannot be reordered. */
  dragHandlers?: DragHandlers;
}

export const TaskRow = memo(function TaskRowContent({
  task,
  isChecked,
  isFirst,
  isLast,
  onToggle,
  dragHandlers,
}: TaskRowProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const badges = useAppSelector(state => selectTaskBadges(state, task), isDeepEqual);
  const swipe = useSwipeToDelete(task.id);
  const gesture = useCompetingGestures(swipe.gesture, useDragGesture(task.id, dragHandlers));
  const canMove = dragHandlers !== undefined;
  const actionProps = useRowActions(task.id, {
    canMoveUp: canMove && !isFirst,
    canMoveDown: canMove && !isLast,
  });

  function openEditor(): void {
    Keyboard.dismiss();
    navigation.navigate('TaskEdit', { task });
  }

  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false}>
          <Animated.View style={[styles.row, swipe.style]}>
            {!isFirst && <View style={styles.separator} />}
            <AppPressable
              role="checkbox"
              accessibilityLabel={task.title}
              aria-checked={isChecked}
              onPress={() => onToggle(task, !isChecked)}
            >
              {/* The key keeps a recycled row from animating to the state of its new task. */}
              <RowCheckmark key={task.id} isChecked={isChecked} />
            </AppPressable>
            <Touchable
              accessible
              accessibilityRole="button"
              accessibilityLabel={[task.title, task.note, describeBadges(badges)]
                .filter(Boolean)
                .join(', ')}
              activeOpacity={0.6}
              onPress={openEditor}
              style={styles.button}
              {...actionProps}
            >
              <TaskSummary task={task} badges={badges} isChecked={isChecked} />
            </Touchable>
            {swipe.isSwiping && (
              <View aria-hidden style={styles.deleteTile}>
                <Icon icon={Trash2} color="onDestructive" size={18} />
                <AppText
                  variant="button"
                  color="onDestructive"
                  maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
                >
                  Delete
                </AppText>
              </View>
            )}
          </Animated.View>
        </View>
      </GestureDetector>
    </CardSegment>
  );
});

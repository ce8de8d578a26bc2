import isDeepEqual from 'fast-deep-equal';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useAppSelector } from '../../../hooks/useAppStore';
import { RowCheckmark } from '../row/RowCheckmark';
import { selectTaskBadges } from '../row/taskBadges';
import { useStyles } from '../row/TaskRow.styles';
import { TaskSummary } from '../row/TaskSummary';
import type { ListRef } from './listGeometry';
import { useLiftedRowStyle } from './useLiftedRowStyle';
import type { ActiveDrag } from './useTaskDrag';

/** A copy of the dragged row. Its overlay keeps a second finger from scrolling the list. */
export function LiftedRow({ drag, listRef }: { drag: ActiveDrag; listRef: ListRef }): ReactNode {
  const styles = useStyles();
  const badges = useAppSelector(state => selectTaskBadges(state, drag.task), isDeepEqual);
  const motionStyle = useLiftedRowStyle(listRef, drag);

  return (
    <View aria-hidden collapsable={false} style={StyleSheet.absoluteFill}>
      <Animated.View style={[styles.liftedRow, motionStyle]}>
        <RowCheckmark isChecked={false} />
        <View style={styles.button}>
          <TaskSummary task={drag.task} badges={badges} isChecked={false} />
        </View>
      </Animated.View>
    </View>
  );
}

import { useEffect, useEffectEvent, useState } from 'react';
import type { ViewStyle } from 'react-native';
import {
  useAnimatedReaction,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { DURATIONS_MS } from '../../../theme/tokens';
import { findDropIndex } from './dropIndex';
import { getMountedList, getRowLayout, type ListRef } from './listGeometry';
import { useEdgeScrolling } from './useEdgeScrolling';
import type { ActiveDrag } from './useTaskDrag';

const LIFTED_SCALE = 1.03;
const TIMING = { duration: DURATIONS_MS.normal };
/** The UI thread reports the row's position to React in steps of this many dp. */
const POSITION_STEP = 8;

/** Moves the lifted row with the finger, keeps its gap beneath it, and lands it on release. */
export function useLiftedRowStyle(listRef: ListRef, drag: ActiveDrag): AnimatedStyle<ViewStyle> {
  const { index, rowCount, isReleased, translationY } = drag;
  const list = getMountedList(listRef);
  // `rowY` is relative to the list's content. The tops are relative to its viewport.
  const [rowY, setRowY] = useState(() => getRowLayout(list, index).y);
  const [startTop] = useState(() => rowY - drag.startScrollOffset);
  const rowTop = useDerivedValue(() => startTop + translationY.get());
  const scrollOffset = useEdgeScrolling(listRef, drag, rowTop);
  const scale = useSharedValue(1);
  const changeIndex = useEffectEvent(drag.onChangeIndex);
  const dropRow = useEffectEvent(drag.onDrop);

  useAnimatedReaction(
    () => Math.round((rowTop.get() + scrollOffset.get()) / POSITION_STEP) * POSITION_STEP,
    (y, previousY) => {
      if (y !== previousY) {
        scheduleOnRN(setRowY, y);
      }
    },
  );

  useEffect(() => {
    const dropIndex = findDropIndex(row => getRowLayout(list, row), rowCount, index, rowY);
    if (dropIndex !== index) {
      changeIndex(dropIndex);
    }
  }, [index, list, rowCount, rowY]);

  useEffect(
    () => scale.set(withTiming(isReleased ? 1 : LIFTED_SCALE, TIMING)),
    [isReleased, scale],
  );

  useEffect(() => {
    if (!isReleased) {
      return;
    }
    const gapTop = getRowLayout(list, index).y - scrollOffset.get();
    translationY.set(withTiming(gapTop - startTop, TIMING));
    const timeoutId = setTimeout(() => dropRow(), TIMING.duration);
    return () => clearTimeout(timeoutId);
  }, [index, isReleased, list, scrollOffset, startTop, translationY]);

  return useAnimatedStyle(() => ({
    transform: [{ translateY: rowTop.get() }, { scale: scale.get() }],
  }));
}

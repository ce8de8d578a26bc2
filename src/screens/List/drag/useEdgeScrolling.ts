import { useCallback, useEffect } from 'react';
import {
  clamp,
  scrollTo,
  useFrameCallback,
  useSharedValue,
  type DerivedValue,
  type FrameInfo,
  type SharedValue,
} from 'react-native-reanimated';
import { useTabBarLayout } from '../../../hooks/useTabBarLayout';
import { getMountedList, getRowLayout, type ListRef } from './listGeometry';
import type { ActiveDrag } from './useTaskDrag';

/** The speed rises from 0 to its maximum across this distance at each end of the list. */
const EDGE_HEIGHT = 64;
const MAX_SPEED_PER_MS = 0.9;
/** A longer frame counts as this long, so that a stall does not make the list jump. */
const MAX_FRAME_MS = 50;

/** Scrolls while the row at `rowTop` is near an edge, and returns the list's scroll offset. */
export function useEdgeScrolling(
  listRef: ListRef,
  { index, rowCount, startScrollOffset, isReleased, translationY }: ActiveDrag,
  rowTop: DerivedValue<number>,
): SharedValue<number> {
  const list = getMountedList(listRef);
  const visibleHeight = list.getWindowSize().height - useTabBarLayout().clearance;
  const scrollOffset = useSharedValue(startScrollOffset);
  const limits = useSharedValue({ maxRowTop: Infinity, maxScrollOffset: 0 });

  // Heights are estimates until their rows have been rendered, so this runs again at each index.
  useEffect(() => {
    const lastRow = getRowLayout(list, rowCount - 1);
    limits.set({
      maxRowTop: visibleHeight - getRowLayout(list, index).height,
      maxScrollOffset: lastRow.y + lastRow.height + EDGE_HEIGHT - visibleHeight,
    });
  }, [index, limits, list, rowCount, visibleHeight]);

  const scrollFrame = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      'worklet';
      const { maxRowTop, maxScrollOffset } = limits.get();
      const offset = scrollOffset.get();
      // Bounded by the translation, so that a row lifted at an edge does not scroll until it moves.
      const topDepth = Math.min(EDGE_HEIGHT - rowTop.get(), -translationY.get());
      const bottomDepth = Math.min(rowTop.get() - maxRowTop + EDGE_HEIGHT, translationY.get());
      const depth = clamp(bottomDepth, 0, EDGE_HEIGHT) - clamp(topDepth, 0, EDGE_HEIGHT);
      const frameMs = Math.min(timeSincePreviousFrame ?? 0, MAX_FRAME_MS);
      const distance = (depth / EDGE_HEIGHT) * MAX_SPEED_PER_MS * frameMs;
      const newOffset = clamp(offset + distance, 0, Math.max(offset, maxScrollOffset));
      if (!isReleased && newOffset !== offset) {
        scrollOffset.set(newOffset);
        scrollTo(listRef, 0, newOffset, false);
      }
    },
    [isReleased, limits, listRef, rowTop, scrollOffset, translationY],
  );
  useFrameCallback(scrollFrame);

  return scrollOffset;
}

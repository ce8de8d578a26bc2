import { useRecyclingState } from '@shopify/flash-list';
import { useLayoutEffect } from 'react';
import { useWindowDimensions, type ViewStyle } from 'react-native';
import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useCommit } from '../../../hooks/useCommit';
import { useDependencies } from '../../../hooks/useDependencies';
import { deleteTask } from '../../../redux/thunks/taskThunks';
import { DURATIONS_MS } from '../../../theme/tokens';

const ACTIVATION_DISTANCE = 12;
const DELETE_DISTANCE = 120;
/** A release counts as if the row had kept its velocity for this long, so a flick deletes too. */
const PROJECTION_SECONDS = 0.08;
const SLIDE_TIMING = { duration: DURATIONS_MS.fast };

interface SwipeToDelete {
  gesture: PanGesture;
  style: AnimatedStyle<ViewStyle>;
  isSwiping: boolean;
}

export function useSwipeToDelete(taskId: string): SwipeToDelete {
  const commit = useCommit();
  const { haptics } = useDependencies();
  const { width } = useWindowDimensions();
  const [isSwiping, setIsSwiping] = useRecyclingState(false, [taskId]);
  const offsetX = useSharedValue(0);
  const style = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));

  // A recycled row must not keep the offset of the task that it showed before.
  useLayoutEffect(() => offsetX.set(0), [offsetX, taskId]);

  async function commitDeletion(): Promise<void> {
    const { isSaved } = await commit(deleteTask(taskId));
    if (!isSaved) {
      setIsSwiping(false);
      offsetX.set(withTiming(0, SLIDE_TIMING));
    }
  }

  function signalThreshold(): void {
    haptics.trigger('selection');
  }

  const gesture = usePanGesture({
    activeOffsetX: -ACTIVATION_DISTANCE,
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onActivate: () => {
      scheduleOnRN(setIsSwiping, true);
    },
    onUpdate: ({ translationX }) => {
      const wasPastThreshold = offsetX.get() < -DELETE_DISTANCE;
      const isPastThreshold = translationX < -DELETE_DISTANCE;
      if (isPastThreshold !== wasPastThreshold) {
        scheduleOnRN(signalThreshold);
      }
      offsetX.set(Math.min(0, translationX));
    },
    onDeactivate: ({ translationX, velocityX, canceled }) => {
      if (!canceled && translationX + velocityX * PROJECTION_SECONDS < -DELETE_DISTANCE) {
        offsetX.set(withTiming(-width, SLIDE_TIMING, () => scheduleOnRN(commitDeletion)));
      } else {
        offsetX.set(
          withTiming(0, SLIDE_TIMING, isFinished => {
            if (isFinished) {
              scheduleOnRN(setIsSwiping, false);
            }
          }),
        );
      }
    },
  });

  return { gesture, style, isSwiping };
}

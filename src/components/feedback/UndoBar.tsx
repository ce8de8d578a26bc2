import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, type ReactNode } from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, type View } from 'react-native';
import Animated, {
  Easing,
  FadeInDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { describeUndoableChange } from '../../domain/undo';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useCommit } from '../../hooks/useCommit';
import { useDependencies } from '../../hooks/useDependencies';
import { useTabBarLayout } from '../../hooks/useTabBarLayout';
import { selectToday } from '../../redux/slices/appSlice';
import { selectUndoOffer, undoClosed } from '../../redux/slices/undoSlice';
import { undoChange } from '../../redux/thunks/undoThunks';
import { CHROME_MAX_FONT_SCALE, DURATIONS_MS, SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { AppPressable } from '../controls/AppPressable';
import { useStyles } from './UndoBar.styles';

/** Long enough for the bar to fade in, and for an editor above it to close. */
const FOCUS_DELAY_MS = 500;

/** Floats above the tab bar, or above the keyboard while that is open. */
export function UndoBar(): ReactNode {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const commit = useCommit();
  const { clock } = useDependencies();
  const { clearance } = useTabBarLayout();
  const isScreenFocused = useIsFocused();
  const buttonRef = useRef<View>(null);
  const offer = useAppSelector(selectUndoOffer);
  const today = useAppSelector(selectToday);
  const message = offer ? describeUndoableChange(offer.change, today) : '';
  const remainingShare = useSharedValue(1);
  const progressStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: remainingShare.get() }] }));

  useEffect(() => {
    if (!offer) {
      return;
    }
    const remainingMs = offer.expiresAt - clock.getNowMs();
    if (offer.change.type !== 'deletedTasks') {
      AccessibilityInfo.announceForAccessibility(`${message}. Undo is above the tab bar.`);
    }
    remainingShare.set(1);
    remainingShare.set(withTiming(0, { duration: remainingMs, easing: Easing.linear }));
    return clock.startTimer(remainingMs, () => dispatch(undoClosed()));
  }, [clock, dispatch, message, offer, remainingShare]);

  // A screen-reader user cannot navigate to the button before the offer expires.
  useEffect(() => {
    if (offer?.change.type !== 'deletedTasks' || !isScreenFocused) {
      return;
    }
    const timeoutId = setTimeout(() => {
      if (buttonRef.current) {
        AccessibilityInfo.sendAccessibilityEvent(buttonRef.current, 'focus');
      }
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [isScreenFocused, offer]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={SPACING.md - clearance}
      style={styles.overlay}
    >
      {offer && (
        <Animated.View
          entering={FadeInDown.duration(DURATIONS_MS.normal)}
          style={[styles.bar, { marginBottom: clearance }]}
        >
          <AppText
            variant="row"
            color="onInverseSurface"
            maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
            numberOfLines={2}
            style={styles.message}
          >
            {message}
          </AppText>
          <AppPressable
            ref={buttonRef}
            accessibilityLabel="Undo"
            accessibilityHint={message}
            onPress={() => commit(undoChange())}
            style={styles.button}
          >
            <AppText
              variant="button"
              color="inversePrimary"
              maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
            >
              Undo
            </AppText>
          </AppPressable>
          <Animated.View style={[styles.progress, progressStyle]} />
        </Animated.View>
      )}
    </KeyboardAvoidingView>
  );
}

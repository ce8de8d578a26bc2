import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useDependencies } from '../../hooks/useDependencies';
import { DURATIONS_MS } from '../../theme/tokens';
import { AppPressable } from './AppPressable';
import { THUMB_TRAVEL, useStyles } from './Switch.styles';

interface SwitchProps {
  accessibilityLabel: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function Switch({ accessibilityLabel, isOn, onChange }: SwitchProps): ReactNode {
  const styles = useStyles();
  const { haptics } = useDependencies();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: DURATIONS_MS.fast }) },
    ],
  }));

  function handlePress(): void {
    haptics.trigger('selection');
    onChange(!isOn);
  }

  return (
    <AppPressable
      role="switch"
      accessibilityLabel={accessibilityLabel}
      aria-checked={isOn}
      hitSlop={9}
      onPress={handlePress}
      style={[styles.track, isOn && styles.trackOn]}
    >
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </AppPressable>
  );
}

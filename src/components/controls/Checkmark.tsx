import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedProps, withTiming } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../theme/ThemeProvider';
import { DURATIONS_MS } from '../../theme/tokens';
import { useStyles } from './Checkmark.styles';

const CHECK_PATH = 'M5 10.4 8.6 14 15 6.8';
const CHECK_PATH_LENGTH = 16;

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** The box of a checkbox. The pressable around it carries the role and the state. */
export function Checkmark({ isChecked }: { isChecked: boolean }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const pathProps = useAnimatedProps(() => ({
    strokeDashoffset: withTiming(isChecked ? 0 : CHECK_PATH_LENGTH, {
      duration: DURATIONS_MS.fast,
    }),
  }));

  return (
    <View style={[styles.box, isChecked && styles.checkedBox]}>
      {isChecked && (
        <Svg aria-hidden width={20} height={20}>
          <AnimatedPath
            animatedProps={pathProps}
            d={CHECK_PATH}
            fill="none"
            stroke={colors.onPrimary}
            strokeDasharray={CHECK_PATH_LENGTH}
            strokeLinecap="round"
            strokeLinejoin="round"
            strokeWidth={2.4}
          />
        </Svg>
      )}
    </View>
  );
}

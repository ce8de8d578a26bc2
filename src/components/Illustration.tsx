import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';
import { MARK_HEIGHT, MARK_WIDTH } from '../theme/mark';
import { useTheme } from '../theme/ThemeProvider';
import { TONES, type Tone } from '../theme/tones';
import { Icon } from './Icon';
import { Mark } from './Mark';

const VIEW_BOX = { width: 220, height: 180 };
const MARK_SCALE = 82 / MARK_HEIGHT;
const MARK_TRANSFORM = `translate(${110 - (MARK_WIDTH * MARK_SCALE) / 2} 45) scale(${MARK_SCALE})`;

/** An illustration shrinks on a short screen, so that the text below it stays in view. */
function useIllustrationScale(): number {
  return Math.min(1, useWindowDimensions().height / 800) ** 2;
}

function Rings({ tone, children }: { tone: Tone; children?: ReactNode }): ReactNode {
  const fill = useTheme().colors[TONES[tone].background];
  const scale = useIllustrationScale();
  return (
    <Svg
      aria-hidden
      width={VIEW_BOX.width * scale}
      height={VIEW_BOX.height * scale}
      viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}
    >
      <Circle cx={110} cy={90} r={88} fill={fill} opacity={0.5} />
      <Circle cx={110} cy={90} r={60} fill={fill} />
      {children}
    </Svg>
  );
}

/** The app's mark, with a dotted route from the user's position. */
export function MarkIllustration(): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.illustration}>
      <Rings tone="primary">
        <Ellipse cx={110} cy={128} rx={13} ry={5} fill={colors.scrim} opacity={0.35} />
        <Path
          d="M22 153 C 55 156, 62 124, 108 128"
          fill="none"
          stroke={colors.primary}
          strokeWidth={2.6}
          strokeDasharray="1 7"
          strokeLinecap="round"
        />
        <Circle
          cx={10}
          cy={149}
          r={8}
          fill={colors.userLocation}
          stroke={colors.thumb}
          strokeWidth={3}
        />
        <Mark transform={MARK_TRANSFORM} outlineWidth={3 / MARK_SCALE} />
      </Rings>
    </View>
  );
}

export function IconIllustration({ icon, tone }: { icon: LucideIcon; tone: Tone }): ReactNode {
  const size = 48 * useIllustrationScale();
  return (
    <View style={styles.illustration}>
      <Rings tone={tone} />
      <View style={styles.icon}>
        <Icon icon={icon} color={TONES[tone].foreground} size={size} strokeWidth={2} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { alignItems: 'center', justifyContent: 'center' },
  icon: { position: 'absolute' },
});

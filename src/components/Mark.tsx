import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';
import { MARK_CHECK_PATH, MARK_CHECK_STROKE_WIDTH, MARK_PIN_PATH } from '../theme/mark';
import { useTheme } from '../theme/ThemeProvider';

interface MarkProps {
  /** In the mark's own units. */
  outlineWidth?: number;
  transform?: string;
}

/** The pin holding a check, for use inside an `Svg`. */
export function Mark({ outlineWidth = 0, transform }: MarkProps): ReactNode {
  const { colors } = useTheme();
  return (
    <G transform={transform} stroke={colors.onPrimary} strokeLinecap="round" strokeLinejoin="round">
      <Path d={MARK_PIN_PATH} fill={colors.primary} strokeWidth={outlineWidth} />
      <Path d={MARK_CHECK_PATH} fill="none" strokeWidth={MARK_CHECK_STROKE_WIDTH} />
    </G>
  );
}

import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import type { Palette } from '../theme/palette';
import { useTheme } from '../theme/ThemeProvider';

interface IconProps {
  icon: LucideIcon;
  color?: keyof Palette;
  size?: number;
  strokeWidth?: number;
}

/** Decorative: the control around it carries the accessibility label. */
export function Icon({
  icon: Glyph,
  color = 'textSecondary',
  size = 20,
  strokeWidth = 2.2,
}: IconProps): ReactNode {
  return (
    <Glyph color={useTheme().colors[color]} size={size} strokeWidth={strokeWidth} aria-hidden />
  );
}

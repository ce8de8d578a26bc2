import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import type { Palette } from '../../theme/palette';
import { useTheme } from '../../theme/ThemeProvider';
import { TOUCH_TARGET } from '../../theme/tokens';
import { Icon } from '../Icon';
import { AppPressable } from './AppPressable';
import { useStyles } from './IconButton.styles';

const ICON_COLORS = {
  plain: 'textSecondary',
  header: 'onPrimaryContainer',
  surface: 'text',
  floating: 'text',
  filled: 'onPrimary',
} satisfies Record<string, keyof Palette>;

interface IconButtonProps {
  icon: LucideIcon;
  accessibilityLabel: string;
  onPress(): void;
  variant?: keyof typeof ICON_COLORS;
  color?: keyof Palette;
  diameter?: number;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'plain',
  color = ICON_COLORS[variant],
  diameter = 44,
  isDisabled = false,
  isBusy = false,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <AppPressable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      hitSlop={Math.max(0, (TOUCH_TARGET - diameter) / 2)}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[variant],
        { width: diameter, height: diameter },
        isDisabled && styles.disabled,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon icon={icon} color={color} size={21} />
      )}
    </AppPressable>
  );
}

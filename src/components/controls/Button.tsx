import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { TONES, type ToneColors } from '../../theme/tones';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { AppPressable } from './AppPressable';
import { useStyles } from './Button.styles';

const VARIANTS = {
  filled: { background: 'primary', foreground: 'onPrimary' },
  tonal: TONES.primary,
  schedule: TONES.schedule,
  neutral: { background: 'surfaceVariant', foreground: 'text' },
  surface: { background: 'surface', foreground: 'text' },
  destructive: { background: 'destructive', foreground: 'onDestructive' },
  text: { background: 'transparent', foreground: 'textSecondary' },
  destructiveText: { background: 'transparent', foreground: 'onErrorContainer' },
} satisfies Record<string, ToneColors>;

const DISABLED_COLORS: ToneColors = { background: 'separator', foreground: 'textSecondary' };

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  size?: 'compact' | 'large';
  icon?: LucideIcon;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  maxFontSizeMultiplier?: number;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  size = 'compact',
  icon,
  isDisabled = false,
  isBusy = false,
  accessibilityLabel = label,
  maxFontSizeMultiplier,
  style,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { background, foreground } = isDisabled ? DISABLED_COLORS : VARIANTS[variant];

  return (
    <AppPressable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      hitSlop={4}
      onPress={() => onPress()}
      style={[styles.button, styles[size], { backgroundColor: colors[background] }, style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isBusy && icon && <Icon icon={icon} color={foreground} size={size === 'large' ? 19 : 16} />}
      <AppText
        variant={size === 'large' ? 'button' : 'control'}
        color={foreground}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}
      >
        {label}
      </AppText>
    </AppPressable>
  );
}

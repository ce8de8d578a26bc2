import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import type { Palette } from '../theme/palette';
import { useTheme } from '../theme/ThemeProvider';
import { TEXT_VARIANTS, type TextVariant } from '../theme/tokens';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: keyof Palette;
}

export function AppText({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  return <Text style={[TEXT_VARIANTS[variant], { color: colors[color] }, style]} {...textProps} />;
}

import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { TEXT_VARIANTS, type TextVariant } from '../../theme/tokens';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  accessibilityLabel: string;
  variant?: TextVariant;
}

export function AppTextInput({
  accessibilityLabel,
  variant = 'body',
  style,
  ...inputProps
}: AppTextInputProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  // No lineHeight: iOS shifts the text of a single-line field off centre when it is set.
  const { fontFamily, fontSize } = TEXT_VARIANTS[variant];
  return (
    <TextInput
      aria-label={accessibilityLabel}
      cursorColor={colors.primary}
      keyboardAppearance={colorScheme}
      placeholderTextColor={colors.textSecondary}
      selectionHandleColor={colors.primary}
      style={[styles.input, { fontFamily, fontSize, color: colors.text }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({ input: { paddingHorizontal: 0 } });

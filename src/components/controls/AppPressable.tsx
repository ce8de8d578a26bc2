import type { ReactNode, Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

interface AppPressableProps extends Omit<PressableProps, 'style'> {
  ref?: Ref<View>;
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a required label, a role, and a pressed state. */
export function AppPressable({
  style,
  accessibilityLabel,
  ...pressableProps
}: AppPressableProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });

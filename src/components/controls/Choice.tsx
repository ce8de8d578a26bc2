import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useDependencies } from '../../hooks/useDependencies';
import { AppText } from '../AppText';
import { AppPressable } from './AppPressable';
import { useStyles } from './Choice.styles';

const UNSELECTED_COLORS = { chip: 'text', circle: 'text', segment: 'textSecondary' } as const;

interface ChoiceProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
  /** `checkbox` if several choices of the group can be selected. */
  role?: 'radio' | 'checkbox';
  shape?: 'chip' | 'circle' | 'segment';
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** One option of a group, filled with the accent colour while it is selected. */
export function Choice({
  label,
  isSelected,
  onPress,
  role = 'radio',
  shape = 'chip',
  accessibilityLabel = label,
  style,
}: ChoiceProps): ReactNode {
  const styles = useStyles();
  const { haptics } = useDependencies();

  function handlePress(): void {
    haptics.trigger('selection');
    onPress();
  }

  return (
    <AppPressable
      role={role}
      accessibilityLabel={accessibilityLabel}
      aria-checked={isSelected}
      hitSlop={4}
      onPress={handlePress}
      style={[styles.choice, styles[shape], isSelected && styles.selected, style]}
    >
      <AppText variant="control" color={isSelected ? 'onPrimary' : UNSELECTED_COLORS[shape]}>
        {label}
      </AppText>
    </AppPressable>
  );
}

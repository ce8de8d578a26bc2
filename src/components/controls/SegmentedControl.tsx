import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Choice } from './Choice';
import { useStyles } from './SegmentedControl.styles';

interface SegmentedControlProps<Value extends string> {
  accessibilityLabel: string;
  /** The segments, in order. */
  labels: Record<Value, string>;
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  accessibilityLabel,
  labels,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={styles.track}>
      {(Object.keys(labels) as Value[]).map(option => (
        <Choice
          key={option}
          shape="segment"
          label={labels[option]}
          isSelected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </View>
  );
}

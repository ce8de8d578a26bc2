import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, TOUCH_TARGET } from '../theme/tokens';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Icon } from './Icon';

interface OptionDialogProps<Value> {
  title: string;
  options: { value: Value; label: string }[];
  value: Value;
  onSelect(value: Value): void;
  /** Also called after a selection. */
  onClose(): void;
}

export function OptionDialog<Value extends string | null>({
  title,
  options,
  value,
  onSelect,
  onClose,
}: OptionDialogProps<Value>): ReactNode {
  function selectOption(optionValue: Value): void {
    onClose();
    onSelect(optionValue);
  }

  return (
    <Dialog
      title={title}
      onDismiss={onClose}
      actions={<Button variant="text" label="Close" onPress={onClose} />}
    >
      <View role="radiogroup" aria-label={title}>
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <AppPressable
              key={String(option.value)}
              role="radio"
              accessibilityLabel={option.label}
              aria-checked={isSelected}
              onPress={() => selectOption(option.value)}
              style={styles.option}
            >
              <Icon
                icon={isSelected ? CircleCheck : Circle}
                color={isSelected ? 'primary' : 'outline'}
                size={24}
              />
              <AppText variant="row" style={styles.label}>
                {option.label}
              </AppText>
            </AppPressable>
          );
        })}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: TOUCH_TARGET,
    paddingVertical: SPACING.xs,
  },
  label: { flex: 1 },
});

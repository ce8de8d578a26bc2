import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { CardRow } from '../../components/cards/CardRow';
import { IconButton } from '../../components/controls/IconButton';
import { formatCount } from '../../domain/numberFormat';
import { MAX_INTERVAL, type Frequency } from '../../domain/schedule';
import { useDependencies } from '../../hooks/useDependencies';
import { useStyles } from './IntervalRow.styles';
import type { RuleFieldProps } from './ruleForm';

const UNIT_NAMES: Record<Frequency, string> = { weekly: 'week', monthly: 'month', yearly: 'year' };
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export function IntervalRow({ ruleForm, onChange }: RuleFieldProps): ReactNode {
  const styles = useStyles();
  const { haptics } = useDependencies();
  const { frequency, interval } = ruleForm;
  const unitName = UNIT_NAMES[frequency];
  const title = `Every ${interval === 1 ? unitName : formatCount(interval, unitName)}`;

  function stepInterval(step: number): void {
    const nextInterval = interval + step;
    if (nextInterval >= 1 && nextInterval <= MAX_INTERVAL) {
      haptics.trigger('selection');
      onChange({ interval: nextInterval });
    }
  }

  return (
    <CardRow icon={Repeat} title={title} minTextWidth={72}>
      <View style={styles.stepper}>
        <IconButton
          icon={Minus}
          accessibilityLabel="Decrease interval"
          color="text"
          diameter={40}
          isDisabled={interval === 1}
          onPress={() => stepInterval(-1)}
        />
        <View
          accessible
          accessibilityRole="adjustable"
          accessibilityActions={ADJUST_ACTIONS}
          aria-label="Interval"
          aria-valuemin={1}
          aria-valuemax={MAX_INTERVAL}
          aria-valuenow={interval}
          aria-valuetext={title}
          onAccessibilityAction={({ nativeEvent }) =>
            stepInterval(nativeEvent.actionName === 'increment' ? 1 : -1)
          }
          style={styles.value}
        >
          <AppText variant="control">{interval}</AppText>
        </View>
        <IconButton
          icon={Plus}
          accessibilityLabel="Increase interval"
          color="text"
          diameter={40}
          isDisabled={interval === MAX_INTERVAL}
          onPress={() => stepInterval(1)}
        />
      </View>
    </CardRow>
  );
}

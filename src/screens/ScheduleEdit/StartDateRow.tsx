import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactNode } from 'react';
import { CardRow } from '../../components/cards/CardRow';
import { PickerButton } from '../../components/controls/PickerButton';
import type { RecurrenceRule } from '../../domain/schedule';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectToday } from '../../redux/slices/appSlice';
import { findMatchingDate, getFirstOccurrence, type RuleFieldProps } from './ruleForm';

/** Shows the first occurrence. A picked date that is not one of the rule's days moves forward. */
export function StartDateRow({
  rule,
  ruleForm,
  onChange,
}: RuleFieldProps & { rule: RecurrenceRule }): ReactNode {
  const today = useAppSelector(selectToday);
  const [pickedDate, setPickedDate] = useState<string | null>(null);
  const startDate = getFirstOccurrence(rule);
  const hasStarted = startDate < today;
  const isMoved = pickedDate !== null && pickedDate !== startDate;

  function changeStartDate(date: string): void {
    setPickedDate(date);
    onChange({ anchorDate: findMatchingDate(ruleForm, date) });
  }

  return (
    <CardRow
      icon={Calendar}
      minTextWidth={72}
      title={hasStarted ? 'Started on' : 'Starts on'}
      subtitle={isMoved ? 'The first matching day' : undefined}
    >
      <PickerButton
        mode="date"
        title="Start date"
        value={startDate}
        minimumDate={hasStarted ? startDate : today}
        onChange={changeStartDate}
      />
    </CardRow>
  );
}

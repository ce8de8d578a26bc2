import type { LucideIcon } from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import Bell from 'lucide-react-native/icons/bell';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Navigation from 'lucide-react-native/icons/navigation';
import Puzzle from 'lucide-react-native/icons/puzzle';
import Radar from 'lucide-react-native/icons/radar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { CardRow } from '../../components/cards/CardRow';
import { ROW_TEXT_INSET } from '../../components/cards/CardRow.styles';
import { Button } from '../../components/controls/Button';
import { Icon } from '../../components/Icon';
import { useFix } from '../../hooks/useFix';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { SPACING } from '../../theme/tokens';
import type { CheckId, DiagnosticCheck, Problem } from './DiagnosticCheck';
import { STATUS_APPEARANCES } from './statusAppearance';

const ICONS: Record<CheckId, LucideIcon> = {
  location: Navigation,
  locationServices: LocateFixed,
  notifications: Bell,
  background: BatteryLow,
  exactAlarms: AlarmClock,
  geofencing: Puzzle,
  regions: Radar,
};

const RESULT_ICONS: Partial<Record<DiagnosticCheck['result'], ReactNode>> = {
  passed: <Icon icon={CircleCheck} color="primary" size={22} />,
  dependent: <Icon icon={CircleAlert} color="onErrorContainer" size={22} />,
};

export function CheckRow({ check }: { check: DiagnosticCheck }): ReactNode {
  const { id, title, statusText, result, problem } = check;
  if (problem) {
    return <ProblemRow check={check} problem={problem} />;
  }
  return (
    <View accessible>
      <CardRow
        icon={ICONS[id]}
        title={title}
        subtitle={statusText}
        accessory={RESULT_ICONS[result]}
      />
    </View>
  );
}

function ProblemRow({ check, problem }: { check: DiagnosticCheck; problem: Problem }): ReactNode {
  const { instruction, ...buttonProps } = useFix(problem.fix, problem.instruction);
  const textInset = useHasLargeText() ? SPACING.gutter : ROW_TEXT_INSET;
  const hasFailed = check.result === 'failed';
  return (
    <>
      <CardRow
        icon={ICONS[check.id]}
        tone={hasFailed ? STATUS_APPEARANCES[problem.impact].tone : 'neutral'}
        title={check.title}
        subtitle={check.statusText}
      >
        <Button
          variant={hasFailed ? 'filled' : 'tonal'}
          accessibilityLabel={`${buttonProps.label}: ${check.title}`}
          {...buttonProps}
        />
      </CardRow>
      {instruction !== undefined && (
        <AppText
          variant="secondary"
          color="textSecondary"
          style={[styles.instruction, { marginLeft: textInset }]}
        >
          {instruction}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  instruction: {
    marginRight: SPACING.gutter,
    marginBottom: SPACING.md,
  },
});

import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/cards/Card';
import { CardRow } from '../../components/cards/CardRow';
import { AppPressable } from '../../components/controls/AppPressable';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { Icon } from '../../components/Icon';
import { describeAlertWindow, joinPhrases } from '../../domain/locationTaskFormat';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectToday } from '../../redux/slices/appSlice';
import { selectUses24HourClock } from '../../redux/slices/deviceSlice';
import { SPACING } from '../../theme/tokens';
import { AlertWindowFields } from './AlertWindowFields';
import { validateAlertWindow } from './draftValidation';
import type { DraftFieldProps } from './useLocationTaskDraft';

const DIRECTION_LABELS = { enter: 'When I arrive', exit: 'When I leave' };

export function MoreOptions({ draft, onChange }: DraftFieldProps): ReactNode {
  const today = useAppSelector(selectToday);
  const uses24HourClock = useAppSelector(selectUses24HourClock);
  const [isExpanded, setIsExpanded] = useState(false);
  const summary =
    validateAlertWindow(draft) ??
    joinPhrases([
      draft.alertOn === 'exit' && 'On leaving',
      describeAlertWindow(draft, today, uses24HourClock),
    ]);

  return (
    <Card>
      <AppPressable
        accessibilityLabel={summary ? `More options, ${summary}` : 'More options'}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <CardRow
          icon={SlidersHorizontal}
          tone={summary ? 'primary' : 'neutral'}
          title="More options"
          // A summary that grew while the options are open would move them under the user's finger.
          subtitle={summary && !isExpanded ? summary : undefined}
          accessory={<Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} />}
        />
      </AppPressable>
      {isExpanded && (
        <>
          <View style={styles.direction}>
            <SegmentedControl
              accessibilityLabel="Alert me"
              labels={DIRECTION_LABELS}
              value={draft.alertOn}
              onChange={alertOn => onChange({ alertOn })}
            />
          </View>
          <AlertWindowFields draft={draft} onChange={onChange} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  direction: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.xs },
});

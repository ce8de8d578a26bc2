import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { Card } from '../../components/cards/Card';
import { CardRow } from '../../components/cards/CardRow';
import { AppPressable } from '../../components/controls/AppPressable';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { Icon } from '../../components/Icon';
import {
  describeAlertWindow,
  joinPhrases,
  preventTimeRangeBreaks,
} from '../../domain/locationTaskFormat';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectToday } from '../../redux/slices/appSlice';
import { selectUses24HourClock } from '../../redux/slices/deviceSlice';
import { SPACING } from '../../theme/tokens';
import { AlertWindowFields } from './AlertWindowFields';
import { validateAlertWindow } from './draftValidation';
import type { DraftFieldProps } from './useLocationTaskDraft';

const DIRECTION_LABELS = { enter: 'When I arrive', exit: 'When I leave' };

interface MoreOptionsProps extends DraftFieldProps {
  /** Called once the options are laid out, with the card's offset in its parent. */
  onExpand(y: number): void;
}

export function MoreOptions({ draft, onChange, onExpand }: MoreOptionsProps): ReactNode {
  const today = useAppSelector(selectToday);
  const uses24HourClock = useAppSelector(selectUses24HourClock);
  const [isExpanded, setIsExpanded] = useState(false);
  const wasExpandedAtLastLayout = useRef(false);
  const summary =
    validateAlertWindow(draft) ??
    joinPhrases([
      draft.alertOn === 'exit' && 'On leaving',
      describeAlertWindow(draft, today, uses24HourClock),
    ]);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (isExpanded && !wasExpandedAtLastLayout.current) {
      onExpand(layout.y);
    }
    wasExpandedAtLastLayout.current = isExpanded;
  }

  return (
    <Card onLayout={handleLayout}>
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
          subtitle={summary && !isExpanded ? preventTimeRangeBreaks(summary) : undefined}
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

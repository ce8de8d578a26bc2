import Bell from 'lucide-react-native/icons/bell';
import Calendar from 'lucide-react-native/icons/calendar';
import MapPin from 'lucide-react-native/icons/map-pin';
import Repeat from 'lucide-react-native/icons/repeat';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { AppPressable } from '../../../components/controls/AppPressable';
import { Icon } from '../../../components/Icon';
import { formatRelativeDate, formatTime } from '../../../domain/dateFormat';
import type { QuickAddResult } from '../../../domain/quickAdd';
import { describeRule } from '../../../domain/recurrenceSummary';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useAppSelector } from '../../../hooks/useAppStore';
import { selectToday } from '../../../redux/slices/appSlice';
import { selectUses24HourClock } from '../../../redux/slices/deviceSlice';
import { selectLocationTask } from '../../../redux/slices/locationTasksSlice';
import { useTheme } from '../../../theme/ThemeProvider';
import { SPACING } from '../../../theme/tokens';
import { TONES } from '../../../theme/tones';

interface QuickAddChipProps {
  entry: QuickAddResult;
  onDismiss(): void;
}

/** Shows what the trailing phrase was understood as. A press keeps its words in the title. */
export function QuickAddChip({ entry, onDismiss }: QuickAddChipProps): ReactNode {
  const { rule, dueDate, reminderTime, locationTaskId = null } = entry;
  const { colors } = useTheme();
  const today = useAppSelector(selectToday);
  const uses24HourClock = useAppSelector(selectUses24HourClock);
  const placeName = useAppSelector(state => selectLocationTask(state, locationTaskId)?.placeName);
  const { background, foreground } = rule ? TONES.schedule : TONES.primary;

  const parts = [
    { icon: Repeat, label: rule && describeRule(rule) },
    { icon: Calendar, label: dueDate && formatRelativeDate(dueDate, today) },
    { icon: Bell, label: reminderTime && formatTime(reminderTime, uses24HourClock) },
    { icon: MapPin, label: placeName },
  ].filter(part => part.label !== undefined);
  const description = parts.map(part => part.label).join(', ');
  useAnnouncement(description);
  if (parts.length === 0) {
    return null;
  }

  return (
    <AppPressable
      accessibilityLabel={`${description}. Keep as plain text`}
      hitSlop={7}
      onPress={onDismiss}
      style={[styles.chip, { backgroundColor: colors[background] }]}
    >
      <View style={styles.parts}>
        {parts.map(({ icon, label }, index) => (
          <View key={index} style={styles.part}>
            <Icon icon={icon} color={foreground} size={15} />
            <AppText variant="control" color={foreground} numberOfLines={2} style={styles.label}>
              {label}
            </AppText>
          </View>
        ))}
      </View>
      <Icon icon={X} color={foreground} size={15} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 6,
    maxWidth: '100%',
    marginTop: -SPACING.xs,
    marginBottom: 14,
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: 17,
  },
  parts: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  part: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  label: { flexShrink: 1 },
});

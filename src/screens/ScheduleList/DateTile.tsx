import Pause from 'lucide-react-native/icons/pause';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { parseCalendarDate } from '../../domain/calendarDate';
import { formatShortMonth } from '../../domain/dateFormat';
import { useStyles } from './ScheduleRow.styles';

/** Shows a pause icon if `date` is null. Its text does not scale: the row repeats the date. */
export function DateTile({ date }: { date: string | null }): ReactNode {
  const styles = useStyles();
  if (date === null) {
    return (
      <View style={[styles.tile, styles.pausedTile]}>
        <Icon icon={Pause} strokeWidth={2} />
      </View>
    );
  }

  const { month, day } = parseCalendarDate(date);
  return (
    <View style={styles.tile}>
      <AppText
        allowFontScaling={false}
        variant="sectionLabel"
        color="onScheduleContainer"
        style={styles.tileMonth}
      >
        {formatShortMonth(month)}
      </AppText>
      <AppText
        allowFontScaling={false}
        variant="heading"
        color="onScheduleContainer"
        style={styles.tileDay}
      >
        {day}
      </AppText>
    </View>
  );
}

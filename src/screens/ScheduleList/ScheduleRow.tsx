import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Separator } from '../../components/cards/Card';
import { CardSegment } from '../../components/cards/CardSegment';
import { AppPressable } from '../../components/controls/AppPressable';
import { Switch } from '../../components/controls/Switch';
import { Icon } from '../../components/Icon';
import { describeRule } from '../../domain/recurrenceSummary';
import { useAppSelector } from '../../hooks/useAppStore';
import { useCommit } from '../../hooks/useCommit';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { selectToday } from '../../redux/slices/appSlice';
import { selectUses24HourClock } from '../../redux/slices/deviceSlice';
import { editSchedule } from '../../redux/thunks/scheduleThunks';
import { DateTile } from './DateTile';
import type { ScheduleItem } from './scheduleItems';
import { describeNextOccurrence } from './scheduleLabels';
import { useStyles } from './ScheduleRow.styles';

export function ScheduleRow({ item }: { item: ScheduleItem }): ReactNode {
  const { schedule, isFirst, isLast } = item;
  const styles = useStyles();
  const navigation = useNavigation();
  const commit = useCommit();
  const today = useAppSelector(selectToday);
  const uses24HourClock = useAppSelector(selectUses24HourClock);
  const hasRoomForTile = !useHasLargeText();
  const ruleText = describeRule(schedule);
  const nextText = describeNextOccurrence(schedule, today, uses24HourClock);
  const willNotify = schedule.active && schedule.notify;
  const labelParts = [schedule.title, ruleText, nextText, willNotify && 'notifies you'];

  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      {!isFirst && (
        <View style={hasRoomForTile && styles.separator}>
          <Separator />
        </View>
      )}
      <View style={styles.row}>
        <AppPressable
          accessibilityLabel={labelParts.filter(Boolean).join(', ')}
          onPress={() => navigation.navigate('ScheduleEdit', { schedule })}
          style={styles.link}
        >
          {hasRoomForTile && <DateTile date={schedule.nextDate} />}
          <View style={styles.text}>
            <AppText variant="row" numberOfLines={3}>
              {schedule.title}
            </AppText>
            <AppText variant="secondary" color="textSecondary">
              {ruleText}
            </AppText>
            <View style={styles.nextLine}>
              <AppText
                variant="caption"
                color={schedule.active ? 'primary' : 'textSecondary'}
                style={styles.nextText}
              >
                {nextText}
              </AppText>
              {willNotify && <Icon icon={Bell} color="primary" size={13} strokeWidth={2.6} />}
            </View>
          </View>
        </AppPressable>
        <Switch
          // Without a key, the switch of a recycled row would animate to its new value.
          key={schedule.id}
          accessibilityLabel={`Repeat ${schedule.title}`}
          isOn={schedule.active}
          onChange={active => commit(editSchedule(schedule.id, { active }))}
        />
      </View>
    </CardSegment>
  );
}

import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import { useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SectionLabel } from '../../components/cards/Section';
import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { IconIllustration } from '../../components/Illustration';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { TabHeader } from '../../components/layout/TabHeader';
import { useAppSelector } from '../../hooks/useAppStore';
import { useTabBarLayout } from '../../hooks/useTabBarLayout';
import type { TabScreenProps } from '../../navigation/routes';
import { selectToday } from '../../redux/slices/appSlice';
import { selectSchedules } from '../../redux/slices/schedulesSlice';
import { RADII, SPACING } from '../../theme/tokens';
import { listScheduleItems, type ScheduleListItem } from './scheduleItems';
import { summarizeSchedules } from './scheduleLabels';
import { ScheduleRow } from './ScheduleRow';

function renderItem({ item }: { item: ScheduleListItem }): ReactElement {
  return item.type === 'schedule' ? (
    <ScheduleRow item={item} />
  ) : (
    <View style={styles.heading}>
      <SectionLabel label={item.label} />
    </View>
  );
}

export function ScheduleListScreen({ navigation }: TabScreenProps<'Schedule'>): ReactNode {
  const schedules = useAppSelector(selectSchedules);
  const today = useAppSelector(selectToday);
  const { clearance } = useTabBarLayout();
  const items = useMemo(() => listScheduleItems(schedules), [schedules]);
  const listRef = useRef<FlashListRef<ScheduleListItem>>(null);

  useScrollToTop(listRef);

  function openNewSchedule(): void {
    navigation.navigate('ScheduleEdit');
  }

  return (
    <View style={styles.screen}>
      <TabHeader
        title="Schedule"
        subtitle={summarizeSchedules(schedules, today)}
        actions={
          <IconButton
            icon={Plus}
            variant="filled"
            accessibilityLabel="Add a recurring task"
            onPress={openNewSchedule}
          />
        }
      />
      {items.length === 0 ? (
        <ScrollContent isInTab>
          <EmptyState
            illustration={<IconIllustration icon={Repeat} tone="schedule" />}
            title="No recurring tasks."
            message="Set up a chore or a payment once, and it joins your list each time it comes round."
          >
            <Button variant="schedule" icon={Plus} label="Set one up" onPress={openNewSchedule} />
          </EmptyState>
        </ScrollContent>
      ) : (
        <FlashList
          ref={listRef}
          data={items}
          renderItem={renderItem}
          keyExtractor={item => item.key}
          getItemType={item => item.type}
          // It would scroll the list after a row that moves to the other group.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={[styles.content, { paddingBottom: clearance + SPACING.sm }]}
          style={styles.list}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  // Rows scroll behind the header's round corners.
  list: { marginTop: -RADII.header },
  content: { paddingTop: RADII.header },
  heading: { padding: SPACING.gutter, paddingBottom: SPACING.sm },
});

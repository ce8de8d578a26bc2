import { Fragment, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/cards/Card';
import { Button } from '../../components/controls/Button';
import { formatRelativeDate } from '../../domain/dateFormat';
import type { TransitionLogEntry } from '../../domain/transitionLog';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectToday } from '../../redux/slices/appSlice';
import { SPACING } from '../../theme/tokens';
import { ActivityRow } from './ActivityRow';
import { groupEntriesByDate } from './activityText';
import { ClearActivityButton } from './ClearActivityButton';

/** Mounting the whole log at once would delay the screen's opening. */
const PAGE_SIZE = 25;

export function ActivityList({ entries }: { entries: TransitionLogEntry[] }): ReactNode {
  const today = useAppSelector(selectToday);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  return (
    <>
      {[...groupEntriesByDate(entries.slice(0, visibleCount))].map(([date, group], index) => (
        <Fragment key={date}>
          {(date !== today || index > 0) && (
            <AppText role="heading" variant="caption" color="textSecondary" style={styles.date}>
              {formatRelativeDate(date, today)}
            </AppText>
          )}
          <RowGroup>
            {group.map(entry => (
              <ActivityRow key={entry.id} entry={entry} />
            ))}
          </RowGroup>
        </Fragment>
      ))}
      <View style={styles.actions}>
        {entries.length > visibleCount && (
          <Button
            variant="tonal"
            label="Show older"
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
        <ClearActivityButton />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  date: { marginTop: SPACING.xs, marginHorizontal: 6 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
});

import type { FlashListRef } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useMemo, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { IconIllustration } from '../../../components/Illustration';
import { formatCount } from '../../../domain/numberFormat';
import { SEARCH_RESULT_LIMIT } from '../../../domain/task';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { SPACING } from '../../../theme/tokens';
import { buildListItems, type ListItem } from '../listItems';
import { TaskList } from '../TaskList';
import { useTaskToggles } from '../useTaskToggles';
import { useTaskSearch } from './useTaskSearch';

const EMPTY_TITLES = { loading: null, loaded: 'No matching tasks', failed: 'Search didn’t work' };

const EMPTY_STATES = {
  loading: null,
  loaded: (
    <EmptyState
      illustration={<IconIllustration icon={SearchX} tone="primary" />}
      title={EMPTY_TITLES.loaded}
      message="Search looks in titles, notes and place names. Try another word."
    />
  ),
  failed: (
    <EmptyState
      illustration={<IconIllustration icon={TriangleAlert} tone="error" />}
      title={EMPTY_TITLES.failed}
      message="Your tasks are safe. Change the search to try again."
    />
  ),
};

function describeResults(openCount: number, doneCount: number): string {
  const results = formatCount(openCount + doneCount, 'result');
  return Math.max(openCount, doneCount) >= SEARCH_RESULT_LIMIT
    ? `Showing the first ${results}. Add a word to narrow the search.`
    : results;
}

export function SearchResults({ query }: { query: string }): ReactNode {
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const search = useTaskSearch(query);
  const { openTasks, doneTasks, toggles, toggleTask } = useTaskToggles(
    search.openTasks,
    search.doneTasks,
  );
  const items = useMemo(
    () => buildListItems({ openTasks, doneTasks, toggles, doneCount: doneTasks.length }),
    [doneTasks, openTasks, toggles],
  );
  const summary = describeResults(openTasks.length, doneTasks.length);

  useAnnouncement(items.length > 0 ? summary : EMPTY_TITLES[search.status]);
  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [query]);

  return (
    <TaskList
      ref={listRef}
      items={items}
      header={
        items.length > 0 && (
          <AppText variant="caption" color="textSecondary" style={styles.summary}>
            {summary}
          </AppText>
        )
      }
      emptyState={EMPTY_STATES[search.status]}
      onToggle={toggleTask}
    />
  );
}

const styles = StyleSheet.create({
  summary: { marginHorizontal: SPACING.gutter + 6, marginBottom: SPACING.sm },
});

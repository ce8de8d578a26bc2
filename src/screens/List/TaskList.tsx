import { FlashList, useLayoutState, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useMemo, type ReactElement, type ReactNode, type Ref } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { UNDO_BAR_MAX_HEIGHT } from '../../components/feedback/UndoBar.styles';
import { useTabBarLayout } from '../../hooks/useTabBarLayout';
import { RADII, SPACING } from '../../theme/tokens';
import { DoneHeader } from './DoneHeader';
import type { DragHandlers } from './drag/useTaskDrag';
import { CellContext, ListCell } from './ListCell';
import type { ListItem } from './listItems';
import { TaskRow } from './row/TaskRow';
import type { ToggleHandler } from './useTaskToggles';

/** The list starts this far behind the header's card, so that rows scroll out of sight under it. */
export const HEADER_OVERLAP = RADII.card;

interface TaskListProps {
  ref?: Ref<FlashListRef<ListItem>>;
  items: ListItem[];
  header: ReactNode;
  emptyState: ReactElement | null;
  onToggle: ToggleHandler;
  onEndReached?(): void;
  onScroll?(offset: number): void;
  /** Without them, rows cannot be reordered. */
  dragHandlers?: DragHandlers;
  /** Its row is invisible, and marks the gap that the lifted copy will fill. */
  liftedTaskId?: string;
}

function getItemKey(item: ListItem): string {
  return item.key;
}

function getItemType(item: ListItem): string {
  return item.type;
}

/** FlashList measures its header only when it renders, and a banner can appear in between. */
function MeasuredHeader({ children }: { children: ReactNode }): ReactNode {
  const [, setHeight] = useLayoutState(0);
  return <View onLayout={event => setHeight(event.nativeEvent.layout.height)}>{children}</View>;
}

export function TaskList({
  ref,
  items,
  header,
  emptyState,
  onToggle,
  onEndReached,
  onScroll,
  dragHandlers,
  liftedTaskId,
}: TaskListProps): ReactNode {
  const { clearance } = useTabBarLayout();
  const paddingBottom = items.length === 0 ? clearance : clearance + UNDO_BAR_MAX_HEIGHT;
  const cellContext = useMemo(() => ({ items, hiddenKey: liftedTaskId }), [items, liftedTaskId]);

  const renderItem = useCallback(
    ({ item }: { item: ListItem }) =>
      item.type === 'doneHeader' ? (
        <DoneHeader doneCount={item.doneCount} isExpanded={item.isExpanded} />
      ) : (
        <TaskRow
          task={item.task}
          isChecked={item.isChecked}
          isFirst={item.isFirst}
          isLast={item.isLast}
          onToggle={onToggle}
          dragHandlers={item.type === 'openTask' ? dragHandlers : undefined}
        />
      ),
    [dragHandlers, onToggle],
  );

  return (
    <CellContext value={cellContext}>
      <FlashList
        ref={ref}
        data={items}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        CellRendererComponent={ListCell}
        ListHeaderComponent={<MeasuredHeader>{header}</MeasuredHeader>}
        ListEmptyComponent={emptyState}
        keyboardShouldPersistTaps="handled"
        // It would hide a task added at the top, and scroll the list during a reorder.
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={onEndReached}
        onScroll={event => onScroll?.(event.nativeEvent.contentOffset.y)}
        onScrollBeginDrag={() => Keyboard.dismiss()}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      />
    </CellContext>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: HEADER_OVERLAP + SPACING.gutter },
});

import type { FlashListRef } from '@shopify/flash-list';
import type { AnimatedRef } from 'react-native-reanimated';
import type { ListItem } from '../listItems';
import type { RowLayout } from './dropIndex';

export type ListRef = AnimatedRef<FlashListRef<ListItem>>;

export function getMountedList(listRef: ListRef): FlashListRef<ListItem> {
  if (!listRef.current) {
    throw new Error('listRef must be attached to a list before a row is dragged');
  }
  return listRef.current;
}

/** `y` is measured from the top of the scrolling content, which includes the list's header. */
export function getRowLayout(list: FlashListRef<ListItem>, index: number): RowLayout {
  const layout = list.getLayout(index);
  if (!layout) {
    throw new RangeError(`index must be that of an item in the list, received ${index}`);
  }
  return { y: list.getFirstItemOffset() + layout.y, height: layout.height };
}

import { useRecyclingState } from '@shopify/flash-list';
import { createContext, useContext, type ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import Animated, { useReducedMotion, type CSSTransitionProperties } from 'react-native-reanimated';
import { DURATIONS_MS } from '../../theme/tokens';
import type { ListItem } from './listItems';

interface CellContextValue {
  items: ListItem[];
  hiddenKey?: string;
}

/** FlashList passes a cell only its index and its position. */
export const CellContext = createContext<CellContextValue>({ items: [] });

/** Slides to its new position when the items change, and jumps to it when it is recycled. */
export function ListCell({ index, style, ...viewProps }: ViewProps & { index: number }): ReactNode {
  const { items, hiddenKey } = useContext(CellContext);
  const { key } = items[index];
  const [itemsWhenRecycled] = useRecyclingState(items, [key]);
  const isAnimated = !useReducedMotion() && items !== itemsWhenRecycled;
  // Always set: Reanimated records the previous `top` only while a transition is declared.
  const transition: CSSTransitionProperties = {
    transitionProperty: 'top',
    transitionDuration: isAnimated ? DURATIONS_MS.normal : 0,
  };

  return (
    <Animated.View style={[style, transition, key === hiddenKey && styles.hidden]} {...viewProps} />
  );
}

const styles = StyleSheet.create({ hidden: { opacity: 0 } });

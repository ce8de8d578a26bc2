import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../../theme/tokens';

/** The screen's gutter and the card's padding, on both sides. */
const HORIZONTAL_INSET = 4 * SPACING.gutter;
const MIN_COLUMN_WIDTH = 42;
const LABEL_PADDING = 16;

interface ChoiceGridProps {
  role: 'radiogroup' | 'group';
  accessibilityLabel: string;
  maxColumnCount: number;
  /** Of the widest label, at a font scale of 1. */
  labelWidth: number;
  children: ReactElement[];
  /** Follows the last cell, at its own width. */
  trailing?: ReactNode;
}

/** Choices in equal columns inside a card. A narrow screen or large text gets fewer, wider ones. */
export function ChoiceGrid({
  role,
  accessibilityLabel,
  maxColumnCount,
  labelWidth,
  children,
  trailing,
}: ChoiceGridProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const columnWidth = Math.max(MIN_COLUMN_WIDTH, labelWidth * fontScale + LABEL_PADDING);
  const fittingCount = Math.floor((width - HORIZONTAL_INSET) / columnWidth);
  // Balances the rows, so that seven choices wrap as four and three.
  const balancedCount = Math.ceil(children.length / Math.ceil(children.length / fittingCount));
  const hasAllColumns = fittingCount >= maxColumnCount;
  const columnCount = hasAllColumns ? maxColumnCount : balancedCount;
  // Under 100% in total, or a rounding error could wrap the last column.
  const columnPercent = 99.9 / columnCount;

  return (
    <View role={role} aria-label={accessibilityLabel} style={styles.grid}>
      {children.map(choice => (
        <View
          key={choice.key}
          style={[
            styles.cell,
            hasAllColumns && styles.centeredCell,
            { width: `${columnPercent}%` },
          ]}
        >
          {choice}
        </View>
      ))}
      {trailing && <View style={styles.cell}>{trailing}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -3,
    marginVertical: -SPACING.xs,
  },
  centeredCell: { alignItems: 'center' },
  cell: { paddingHorizontal: 3, paddingVertical: SPACING.xs },
});

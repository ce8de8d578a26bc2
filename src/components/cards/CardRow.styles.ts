import { defineStyles } from '../../theme/defineStyles';
import { SPACING } from '../../theme/tokens';

/** From a row's edge to its text: the padding, the icon tile and the gap. */
export const ROW_TEXT_INSET = 66;

export const useStyles = defineStyles(() => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: 56,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: 10,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    rowGap: SPACING.sm,
  },
  contentAfterTile: { marginLeft: 10 },
  text: { flexGrow: 1, flexShrink: 1 },
  value: { maxWidth: '100%' },
}));

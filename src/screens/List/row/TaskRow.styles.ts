import { defineStyles } from '../../../theme/defineStyles';
import { RADII, SPACING } from '../../../theme/tokens';

const CHECKBOX_WIDTH = 54;
const ROW_PADDING = 14;

export const useStyles = defineStyles(({ colors, elevation }) => ({
  row: { flexDirection: 'row' },
  separator: {
    position: 'absolute',
    top: 0,
    left: CHECKBOX_WIDTH,
    right: 0,
    height: 1,
    backgroundColor: colors.separator,
  },
  checkmark: {
    justifyContent: 'center',
    width: CHECKBOX_WIDTH,
    marginTop: ROW_PADDING,
    paddingLeft: SPACING.gutter,
  },
  button: { flex: 1 },
  summary: { paddingVertical: ROW_PADDING, paddingRight: SPACING.gutter, rowGap: 5 },
  inlineSummary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  text: { maxWidth: '100%' },
  checkedTitle: { textDecorationLine: 'line-through' },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  // The tile follows the row in from beyond its right edge.
  deleteTile: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: '100%',
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: SPACING.gutter,
    backgroundColor: colors.destructive,
  },
  liftedRow: {
    position: 'absolute',
    top: 0,
    left: SPACING.gutter,
    right: SPACING.gutter,
    flexDirection: 'row',
    borderRadius: RADII.tile + 4,
    backgroundColor: colors.surface,
    ...elevation.floating,
  },
}));

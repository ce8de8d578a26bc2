import { defineStyles } from '../../theme/defineStyles';
import { RADII, SPACING } from '../../theme/tokens';

export const useStyles = defineStyles(({ colors }) => ({
  cell: { backgroundColor: colors.surface },
  firstCell: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  lastCell: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.gutter },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    padding: SPACING.md,
    paddingLeft: SPACING.gutter,
  },
  text: { flex: 1, gap: 1 },
}));

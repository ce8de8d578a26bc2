import { defineStyles } from '../../theme/defineStyles';
import { RADII, SPACING } from '../../theme/tokens';
import { ROW_TEXT_INSET } from './CardRow.styles';

export const useStyles = defineStyles(({ colors, elevation }) => ({
  card: { backgroundColor: colors.surface, borderRadius: RADII.card },
  resting: elevation.card,
  floating: elevation.floating,
  padded: { padding: SPACING.gutter, gap: SPACING.md },
  separator: { height: 1, backgroundColor: colors.separator },
  gutterInset: { marginLeft: SPACING.gutter },
  tileInset: { marginLeft: ROW_TEXT_INSET },
}));

import { defineStyles } from '../../theme/defineStyles';
import { RADII, SPACING } from '../../theme/tokens';

export const useStyles = defineStyles(({ colors }) => ({
  frame: {
    overflow: 'hidden',
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
    backgroundColor: colors.surfaceVariant,
  },
  // At the top, because the map's logo and legal notice at the bottom must stay visible.
  hint: {
    alignSelf: 'flex-start',
    margin: SPACING.md,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADII.badge,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
}));

import { defineStyles } from '../../theme/defineStyles';
import { RADII, SPACING } from '../../theme/tokens';

export const useStyles = defineStyles(({ colors }) => ({
  identity: { alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.sm },
  markTile: {
    marginBottom: SPACING.sm,
    padding: SPACING.gutter,
    borderRadius: RADII.card,
    backgroundColor: colors.primaryContainer,
  },
  version: { textAlign: 'center' },
}));

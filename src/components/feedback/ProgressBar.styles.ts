import { defineStyles } from '../../theme/defineStyles';
import { RADII, SPACING } from '../../theme/tokens';

const HEIGHT = 8;

export const useStyles = defineStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  track: { flex: 1, borderRadius: RADII.capsule, backgroundColor: colors.separator },
  fill: {
    height: HEIGHT,
    minWidth: HEIGHT,
    borderRadius: RADII.capsule,
    backgroundColor: colors.primary,
  },
  percentage: { minWidth: 36, textAlign: 'right' },
}));

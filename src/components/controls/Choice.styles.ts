import { defineStyles } from '../../theme/defineStyles';
import { RADII, SPACING } from '../../theme/tokens';

export const useStyles = defineStyles(({ colors }) => ({
  choice: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 40,
    minWidth: 40,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.capsule,
    backgroundColor: colors.surfaceVariant,
  },
  chip: { paddingHorizontal: 14 },
  circle: { paddingHorizontal: 6 },
  segment: { flexGrow: 1, paddingHorizontal: SPACING.sm, borderRadius: RADII.tile },
  selected: { backgroundColor: colors.primary },
}));

import { defineStyles } from '../../theme/defineStyles';
import { RADII, SPACING } from '../../theme/tokens';

export const useStyles = defineStyles(() => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 7,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.capsule,
  },
  compact: { minHeight: 40, paddingHorizontal: SPACING.gutter },
  large: { minHeight: 52, paddingHorizontal: SPACING.xl },
  label: { flexShrink: 1, textAlign: 'center' },
}));

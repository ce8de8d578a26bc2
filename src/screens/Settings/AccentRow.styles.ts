import { defineStyles } from '../../theme/defineStyles';
import { RADII, SPACING, TOUCH_TARGET } from '../../theme/tokens';

export const useStyles = defineStyles(({ colors }) => ({
  // The negative margins let the touch targets reach into the row's padding.
  group: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -SPACING.sm,
    marginVertical: -6,
  },
  target: { width: 44, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  ring: {
    padding: 2,
    borderWidth: 2,
    borderColor: colors.transparent,
    borderRadius: RADII.capsule,
  },
  selectedRing: { borderColor: colors.primary },
  swatch: { width: 26, height: 26, borderRadius: RADII.capsule },
}));

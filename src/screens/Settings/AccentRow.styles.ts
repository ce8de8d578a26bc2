import { defineStyles } from '../../theme/defineStyles';
import { RADII, SPACING, TOUCH_TARGET } from '../../theme/tokens';

export const useStyles = defineStyles(({ colors }) => ({
  // The negative margins let the touch targets reach into the row's padding, so that all five
  // fit beside the title at 390 dp, and on one line below it at 320 dp.
  group: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginLeft: -18,
    marginRight: -SPACING.gutter,
    marginVertical: -6,
  },
  target: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: {
    padding: 2,
    borderWidth: 2,
    borderColor: colors.transparent,
    borderRadius: RADII.capsule,
  },
  selectedRing: { borderColor: colors.primary },
  swatch: { width: 26, height: 26, borderRadius: RADII.capsule },
}));

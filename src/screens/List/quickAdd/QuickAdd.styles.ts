import { defineStyles } from '../../../theme/defineStyles';
import { RADII, SPACING, TOUCH_TARGET } from '../../../theme/tokens';

export const useStyles = defineStyles(({ colors }) => ({
  card: { paddingLeft: SPACING.gutter, paddingRight: 10 },
  focusRing: {
    position: 'absolute',
    inset: -1,
    borderWidth: 2,
    borderRadius: RADII.card,
    borderColor: colors.primary,
    pointerEvents: 'none',
  },
  field: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  // Text that scrolls runs through the padding, so the margin keeps it off the chip and the edge.
  input: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    maxHeight: 132,
    marginVertical: 5,
    paddingTop: 14,
    paddingBottom: 14,
  },
}));

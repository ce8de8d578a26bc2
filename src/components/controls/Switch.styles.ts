import { defineStyles } from '../../theme/defineStyles';
import { RADII } from '../../theme/tokens';

export const THUMB_TRAVEL = 20;

export const useStyles = defineStyles(({ colors }) => ({
  track: {
    width: 50,
    height: 30,
    padding: 3,
    borderRadius: RADII.capsule,
    backgroundColor: colors.outline,
  },
  trackOn: { backgroundColor: colors.primary },
  thumb: { width: 24, height: 24, borderRadius: RADII.capsule, backgroundColor: colors.thumb },
}));

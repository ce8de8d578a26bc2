import { defineStyles } from '../../theme/defineStyles';
import { FONTS, RADII, SPACING } from '../../theme/tokens';

export const useStyles = defineStyles(({ colors }) => ({
  card: {
    gap: 1,
    padding: SPACING.gutter,
    borderRadius: RADII.card,
    backgroundColor: colors.scheduleContainer,
  },
  detail: { fontFamily: FONTS.semiBold },
}));

import { defineStyles } from '../../theme/defineStyles';
import { FONTS, RADII, SPACING } from '../../theme/tokens';

const CARD_OVERLAP = 30;

export const useStyles = defineStyles(({ colors }) => ({
  container: { zIndex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: 22,
    borderBottomLeftRadius: RADII.header,
    borderBottomRightRadius: RADII.header,
    backgroundColor: colors.header,
  },
  headerAboveCard: { paddingBottom: SPACING.gutter + CARD_OVERLAP },
  text: { flex: 1 },
  subtitle: { fontFamily: FONTS.semiBold },
  card: { marginTop: -CARD_OVERLAP, marginHorizontal: SPACING.gutter },
}));

import { defineStyles } from '../../theme/defineStyles';
import { RADII, SPACING } from '../../theme/tokens';

export const useStyles = defineStyles(({ colors }) => ({
  scrim: { position: 'absolute', inset: 0, opacity: 0.4, backgroundColor: colors.scrim },
  // The margins put the menu just below its button in the header.
  menu: {
    alignSelf: 'flex-end',
    marginTop: 68,
    marginHorizontal: SPACING.gutter,
    borderRadius: RADII.tile + 4,
  },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    paddingLeft: SPACING.gutter,
    paddingRight: SPACING.xl,
  },
  text: { flexShrink: 1 },
}));

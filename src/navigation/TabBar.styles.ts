import { defineStyles } from '../theme/defineStyles';
import { RADII, SPACING, TAB_BAR_HEIGHT } from '../theme/tokens';

export const useStyles = defineStyles(({ colors }) => ({
  bar: {
    position: 'absolute',
    left: SPACING.gutter,
    right: SPACING.gutter,
    flexDirection: 'row',
    height: TAB_BAR_HEIGHT,
    padding: 6,
    borderRadius: RADII.capsule,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    borderRadius: RADII.capsule,
    backgroundColor: colors.surface,
  },
  selectedTab: { backgroundColor: colors.primaryContainer },
}));

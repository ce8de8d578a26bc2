import { defineStyles } from '../../theme/defineStyles';
import { RADII, SPACING } from '../../theme/tokens';

export const useStyles = defineStyles(({ colors, elevation }) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.gutter,
    backgroundColor: colors.scrim,
  },
  card: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 380,
    borderRadius: RADII.card + 4,
    backgroundColor: colors.surface,
    ...elevation.floating,
  },
  fullHeight: { flexGrow: 1 },
  title: { marginTop: SPACING.xl, marginBottom: SPACING.sm },
  content: { paddingHorizontal: SPACING.lg },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    padding: SPACING.lg,
  },
}));

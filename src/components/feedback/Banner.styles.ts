import { defineStyles } from '../../theme/defineStyles';
import { RADII, SPACING } from '../../theme/tokens';

export const useStyles = defineStyles(() => ({
  banner: {
    flexDirection: 'row',
    gap: SPACING.md,
    padding: SPACING.gutter,
    borderRadius: RADII.card,
  },
  content: { flex: 1, gap: 10 },
  dismissibleTitle: { marginRight: SPACING.xxl },
  dismissButton: { position: 'absolute', top: 0, right: 0, padding: 15 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
}));

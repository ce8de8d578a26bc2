import { defineStyles } from '../../../theme/defineStyles';
import { RADII, SPACING } from '../../../theme/tokens';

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
  input: { flex: 1, maxHeight: 136, paddingTop: 19, paddingBottom: 19 },
}));

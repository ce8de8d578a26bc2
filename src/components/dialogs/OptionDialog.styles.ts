import { defineStyles } from '../../theme/defineStyles';
import { RADII, SPACING, TOUCH_TARGET } from '../../theme/tokens';

export const useStyles = defineStyles(({ colors }) => ({
  searchField: {
    marginHorizontal: SPACING.gutter,
    marginVertical: SPACING.sm,
    backgroundColor: colors.surfaceVariant,
    boxShadow: [],
  },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    minHeight: TOUCH_TARGET,
    paddingVertical: SPACING.sm,
  },
  radio: {
    width: 22,
    height: 22,
    borderWidth: 2,
    borderRadius: RADII.capsule,
    borderColor: colors.outline,
  },
  selectedRadio: { borderWidth: 7, borderColor: colors.primary },
  text: { flex: 1 },
  emptyMessage: { marginTop: SPACING.xl, textAlign: 'center' },
}));

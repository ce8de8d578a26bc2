import { defineStyles } from '../../theme/defineStyles';
import { SPACING } from '../../theme/tokens';

export const useStyles = defineStyles(({ colors }) => ({
  table: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.md,
    borderRadius: SPACING.gutter,
    backgroundColor: colors.surfaceVariant,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  label: { flexGrow: 1, flexShrink: 1 },
}));

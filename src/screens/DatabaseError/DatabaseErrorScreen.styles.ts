import { defineStyles } from '../../theme/defineStyles';
import { SPACING } from '../../theme/tokens';

export const useStyles = defineStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, gap: SPACING.md, padding: SPACING.gutter },
}));

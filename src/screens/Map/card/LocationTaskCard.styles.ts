import { defineStyles } from '../../../theme/defineStyles';
import { SPACING } from '../../../theme/tokens';

export const useStyles = defineStyles(({ colors }) => ({
  container: { flexShrink: 1, maxHeight: '62%', marginHorizontal: SPACING.gutter },
  card: { flexShrink: 1 },
  content: { gap: SPACING.md, padding: SPACING.gutter, paddingBottom: SPACING.md },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.md,
    marginRight: -SPACING.md,
  },
  headerText: { flex: 1, alignSelf: 'center', marginRight: -SPACING.sm },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginHorizontal: SPACING.gutter,
    paddingVertical: 14,
    borderTopWidth: 1,
    borderTopColor: colors.separator,
  },
  status: { flex: 1, marginRight: -SPACING.xs },
}));

import { defineStyles } from '../../theme/defineStyles';
import { SPACING } from '../../theme/tokens';

export const useStyles = defineStyles(() => ({
  content: { gap: SPACING.gutter, paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.sm },
  explanation: { gap: SPACING.sm, marginBottom: SPACING.xs, paddingHorizontal: SPACING.sm },
  centeredText: { textAlign: 'center' },
  actions: { gap: SPACING.xs, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.sm },
  secondaryActions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
}));

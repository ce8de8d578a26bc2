import { defineStyles } from '../../theme/defineStyles';
import { SPACING } from '../../theme/tokens';

export const useStyles = defineStyles(() => ({
  screen: { flex: 1 },
  // An edit made during the write would be lost.
  busy: { pointerEvents: 'box-only' },
  cancel: { paddingHorizontal: 6 },
  error: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.md },
  deleteButton: { alignSelf: 'center', marginVertical: -6 },
  footnote: { textAlign: 'center', marginTop: -SPACING.sm },
}));

import { defineStyles } from '../../theme/defineStyles';
import { SPACING } from '../../theme/tokens';

/** With two lines of text at the largest font scale. */
export const UNDO_BAR_MAX_HEIGHT = 76;

export const useStyles = defineStyles(({ colors }) => ({
  overlay: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SPACING.gutter,
    borderRadius: 16,
    overflow: 'hidden',
    backgroundColor: colors.inverseSurface,
  },
  message: { flex: 1, marginLeft: 18, marginVertical: SPACING.sm },
  button: { justifyContent: 'center', minHeight: 50, paddingHorizontal: 18 },
  progress: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 3,
    transformOrigin: 'left',
    backgroundColor: colors.inversePrimary,
  },
}));

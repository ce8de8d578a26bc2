import { defineStyles } from '../../theme/defineStyles';
import { RADII } from '../../theme/tokens';

export const useStyles = defineStyles(({ colors, elevation }) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.capsule },
  plain: {},
  header: {
    backgroundColor: colors.headerButton,
    borderWidth: 1,
    borderColor: colors.floatingBorder,
  },
  surface: { backgroundColor: colors.surface },
  floating: { backgroundColor: colors.surface, ...elevation.floating },
  filled: { backgroundColor: colors.primary },
  disabled: { opacity: 0.35 },
}));

import { defineStyles } from '../../theme/defineStyles';
import { RADII } from '../../theme/tokens';

export const useStyles = defineStyles(({ colors }) => ({
  box: {
    width: 24,
    height: 24,
    borderWidth: 2,
    borderRadius: RADII.badge,
    borderColor: colors.outline,
  },
  checkedBox: { borderColor: colors.primary, backgroundColor: colors.primary },
}));

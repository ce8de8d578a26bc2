import { defineStyles } from '../../theme/defineStyles';
import { RADII } from '../../theme/tokens';

export const useStyles = defineStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: RADII.tile + 3,
    backgroundColor: colors.surfaceVariant,
  },
}));

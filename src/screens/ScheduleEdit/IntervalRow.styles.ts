import { defineStyles } from '../../theme/defineStyles';
import { RADII } from '../../theme/tokens';

export const useStyles = defineStyles(({ colors }) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.capsule,
    backgroundColor: colors.surfaceVariant,
  },
  value: { alignItems: 'center', justifyContent: 'center', alignSelf: 'stretch', minWidth: 20 },
}));

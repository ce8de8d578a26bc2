import { defineStyles } from '../../theme/defineStyles';

export const useStyles = defineStyles(({ colors }) => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
}));

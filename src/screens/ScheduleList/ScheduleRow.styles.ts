import { defineStyles } from '../../theme/defineStyles';
import { SPACING } from '../../theme/tokens';

const TILE_SIZE = 50;
const TILE_GAP = 14;

export const useStyles = defineStyles(({ colors }) => ({
  separator: { marginLeft: SPACING.gutter + TILE_SIZE + TILE_GAP },
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.gutter },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: TILE_GAP,
    padding: SPACING.md,
    paddingLeft: SPACING.gutter,
  },
  text: { flex: 1, gap: 1 },
  nextLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  nextText: { flexShrink: 1 },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: TILE_SIZE,
    height: TILE_SIZE,
    borderRadius: 16,
    backgroundColor: colors.scheduleContainer,
  },
  pausedTile: { backgroundColor: colors.surfaceVariant },
  tileMonth: { fontSize: 11, lineHeight: 14, letterSpacing: 0.5 },
  tileDay: { fontSize: 20, lineHeight: 22 },
}));

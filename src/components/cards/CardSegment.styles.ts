import { defineStyles } from '../../theme/defineStyles';
import { RADII, SPACING } from '../../theme/tokens';

const SHADOW_EXTENT = 12;

export const useStyles = defineStyles(({ colors, elevation }) => ({
  // Each segment casts its part of the card's shadow, clipped where it meets another segment.
  shadowClip: { paddingHorizontal: SPACING.gutter, overflow: 'hidden', pointerEvents: 'box-none' },
  firstShadowClip: { marginTop: -SHADOW_EXTENT, paddingTop: SHADOW_EXTENT },
  lastShadowClip: { marginBottom: -SHADOW_EXTENT, paddingBottom: SHADOW_EXTENT },
  segment: { overflow: 'hidden', backgroundColor: colors.surface, ...elevation.card },
  firstSegment: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  lastSegment: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
}));

import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { RADII, SPACING, TEXT_VARIANTS } from '../theme/tokens';
import { TONES, type Tone } from '../theme/tones';
import { AppText } from './AppText';
import { Icon } from './Icon';

export interface BadgeProps {
  label: string;
  /** Follows `label` after a dot, on a second line if both do not fit. */
  detail?: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Badge({ label, detail, tone = 'neutral', icon }: BadgeProps): ReactNode {
  const { background, foreground } = TONES[tone];
  const iconSize = TEXT_VARIANTS.badge.fontSize * useWindowDimensions().fontScale;
  return (
    <View style={[styles.badge, { backgroundColor: useTheme().colors[background] }]}>
      <View style={styles.iconAndLabel}>
        {icon && <Icon icon={icon} color={foreground} size={iconSize} strokeWidth={2.4} />}
        <AppText variant="badge" color={foreground} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
      </View>
      {detail !== undefined && (
        <AppText variant="badge" color={foreground}>
          · {detail}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2.5,
    borderRadius: RADII.badge,
  },
  iconAndLabel: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, maxWidth: '100%' },
  label: { flexShrink: 1 },
});

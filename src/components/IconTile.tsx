import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { TONES, type Tone } from '../theme/tones';
import { Icon } from './Icon';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'neutral', size = 36 }: IconTileProps): ReactNode {
  const { background, foreground } = TONES[tone];
  const backgroundColor = useTheme().colors[background];
  return (
    <View
      style={[styles.tile, { width: size, height: size, borderRadius: size / 3, backgroundColor }]}
    >
      <Icon icon={icon} color={foreground} size={Math.round(size * 0.52)} strokeWidth={2} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });

import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../theme/ThemeProvider';
import { RADII, SPACING } from '../../theme/tokens';
import { TONES, type Tone } from '../../theme/tones';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

interface InlineNoteProps {
  icon: LucideIcon;
  text: string;
  tone?: Tone;
  /** Shown after the text. */
  children?: ReactNode;
}

/** One tinted sentence inside a card. An error or a warning is also announced. */
export function InlineNote({ icon, text, tone = 'neutral', children }: InlineNoteProps): ReactNode {
  const { background, foreground } = TONES[tone];
  useAnnouncement(tone === 'error' || tone === 'warning' ? text : null);

  return (
    <View style={[styles.note, { backgroundColor: useTheme().colors[background] }]}>
      <Icon icon={icon} color={foreground} size={17} />
      <AppText variant="secondary" color={foreground} style={styles.text}>
        {text}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: 9,
    borderRadius: RADII.tile,
  },
  text: { flex: 1, marginLeft: 10, marginRight: SPACING.xs },
});

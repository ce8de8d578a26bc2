import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CHROME_MAX_FONT_SCALE, SPACING } from '../theme/tokens';
import { AppText } from './AppText';

interface TitleBarProps {
  title: string;
  /** Shows the title small and grey, on a screen that has a headline of its own. */
  isSubdued?: boolean;
  isModal?: boolean;
  leading: ReactNode;
  trailing?: ReactNode;
}

export function TitleBar({
  title,
  isSubdued = false,
  isModal = false,
  leading,
  trailing,
}: TitleBarProps): ReactNode {
  const { top } = useSafeAreaInsets();
  // iOS presents a modal screen as a sheet that starts below the status bar.
  const topInset = isModal && Platform.OS === 'ios' ? SPACING.xs : top;

  return (
    <View style={[styles.bar, { marginTop: topInset }]}>
      <View style={styles.leading}>{leading}</View>
      <AppText
        role="heading"
        variant={isSubdued ? 'caption' : 'barTitle'}
        color={isSubdued ? 'textSecondary' : 'text'}
        maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 64,
    paddingHorizontal: SPACING.gutter,
  },
  leading: { minWidth: 68, alignItems: 'flex-start' },
  trailing: { minWidth: 68, alignItems: 'flex-end' },
  title: { flex: 1, textAlign: 'center' },
});

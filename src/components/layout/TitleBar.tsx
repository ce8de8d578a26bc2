import type { ReactNode } from 'react';
import { Platform, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CHROME_MAX_FONT_SCALE, SPACING, TOUCH_TARGET } from '../../theme/tokens';
import { AppText } from '../AppText';

/** Before this version, iOS shows the status bar on black while a sheet is open. */
const IOS_LIGHT_BACKDROP_VERSION = 26;
const TEXT_BUTTON_WIDTH = 68;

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
  const isSheet = isModal && Platform.OS === 'ios';
  const hasBlackBackdrop =
    isSheet && parseInt(String(Platform.Version), 10) < IOS_LIGHT_BACKDROP_VERSION;
  // The same on both sides, which centres the title.
  const minWidth = trailing ? TEXT_BUTTON_WIDTH : TOUCH_TARGET;

  return (
    <View style={[styles.bar, { marginTop: isSheet ? SPACING.xs : top }]}>
      {hasBlackBackdrop && <StatusBar barStyle="light-content" />}
      <View style={[styles.leading, { minWidth }]}>{leading}</View>
      <AppText
        role="heading"
        variant={isSubdued ? 'caption' : 'barTitle'}
        color={isSubdued ? 'textSecondary' : 'text'}
        maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={[styles.trailing, { minWidth }]}>{trailing}</View>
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
  leading: { alignItems: 'flex-start' },
  trailing: { alignItems: 'flex-end' },
  title: { flex: 1, textAlign: 'center' },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTabBarLayout } from '../hooks/useTabBarLayout';
import { useTheme } from '../theme/ThemeProvider';

/** Fades scrolling content into the background, so that none shows beside or below the tab bar. */
export function TabBarFade(): ReactNode {
  const { background } = useTheme().colors;
  const { clearance } = useTabBarLayout();
  return (
    <View aria-hidden style={[styles.fade, { height: clearance }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="tabBarFade" x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={background} stopOpacity={0} />
            <Stop offset={0.4} stopColor={background} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#tabBarFade)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  // It takes touches, so that a press beside the tab bar cannot toggle a hidden task.
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-only' },
});

import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING, TAB_BAR_HEIGHT } from '../theme/tokens';

interface TabBarLayout {
  /** From the screen's lower edge to the floating tab bar. */
  bottomOffset: number;
  /** From the screen's lower edge to content that must stay above the tab bar. */
  clearance: number;
}

export function useTabBarLayout(): TabBarLayout {
  const bottomOffset = Math.max(useSafeAreaInsets().bottom, SPACING.md);
  return { bottomOffset, clearance: bottomOffset + TAB_BAR_HEIGHT + SPACING.md };
}

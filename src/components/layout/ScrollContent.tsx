import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTabBarLayout } from '../../hooks/useTabBarLayout';
import { RADII, SPACING } from '../../theme/tokens';

interface ScrollContentProps {
  ref?: Ref<ScrollView>;
  /** Leaves room for the tinted header and the floating tab bar. */
  isInTab?: boolean;
  children: ReactNode;
}

/** A screen's scrolling column of cards. On iOS it also makes room for the keyboard. */
export function ScrollContent({ ref, isInTab = false, children }: ScrollContentProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const { clearance } = useTabBarLayout();
  const padding = isInTab
    ? { paddingTop: RADII.header + SPACING.gutter, paddingBottom: clearance + SPACING.sm }
    : { paddingTop: SPACING.xs, paddingBottom: bottom + SPACING.gutter };

  return (
    <ScrollView
      ref={ref}
      automaticallyAdjustKeyboardInsets
      contentContainerStyle={[styles.content, padding]}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      style={isInTab && styles.underHeader}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.gutter, paddingHorizontal: SPACING.gutter },
  // Content scrolls behind the header's round corners instead of being cut off below them.
  underHeader: { marginTop: -RADII.header },
});

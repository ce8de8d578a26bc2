import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { DURATIONS_MS, SPACING } from '../../theme/tokens';
import { Card } from '../cards/Card';
import { Banner, type BannerText } from './Banner';

const VISIBLE_MS = 7000;

const TOAST_CONFIG: ToastConfig = {
  error: ({ isVisible, text1 = '', text2, hide }) =>
    isVisible && (
      <View style={styles.toast}>
        <Card isFloating>
          <Banner tone="error" title={text1} message={text2} onDismiss={hide} />
        </Card>
      </View>
    ),
};

export function showErrorToast({ title, message }: Required<BannerText>): void {
  Toast.show({ text1: title, text2: message });
  AccessibilityInfo.announceForAccessibility(`${title}. ${message}`);
}

/** Mount it once, after the navigator. */
export function ErrorToastHost(): ReactNode {
  const { top } = useSafeAreaInsets();
  const durationMs = useReducedMotion() ? 0 : DURATIONS_MS.normal;
  return (
    <Toast
      type="error"
      animationConfig={{ type: 'timing', duration: durationMs }}
      config={TOAST_CONFIG}
      topOffset={top + SPACING.sm}
      visibilityTime={VISIBLE_MS}
    />
  );
}

const styles = StyleSheet.create({ toast: { width: '100%', paddingHorizontal: SPACING.gutter } });

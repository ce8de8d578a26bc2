import Play from 'lucide-react-native/icons/play';
import Vibrate from 'lucide-react-native/icons/vibrate';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { CardRow } from '../../components/cards/CardRow';
import { Button } from '../../components/controls/Button';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { NotificationBanner } from '../../components/feedback/NotificationBanner';
import type { VibrationPattern } from '../../domain/settings';
import { useDependencies } from '../../hooks/useDependencies';
import { useTestAlert } from '../../hooks/useTestAlert';
import { SPACING } from '../../theme/tokens';

const LABELS: Record<VibrationPattern, string> = {
  none: 'None',
  short: 'Short',
  long: 'Long',
  pulse: 'Pulse',
};

interface VibrationRowProps {
  value: VibrationPattern;
  onChange(value: VibrationPattern): void;
}

export function VibrationRow({ value, onChange }: VibrationRowProps): ReactNode {
  const { platform } = useDependencies().deviceInfo;
  const { result, sendTestAlert } = useTestAlert();

  return (
    <>
      <CardRow icon={Vibrate} title="Vibration" minTextWidth={72}>
        <Button variant="tonal" icon={Play} label="Preview" onPress={sendTestAlert} />
      </CardRow>
      <View style={styles.content}>
        {result && <NotificationBanner />}
        <SegmentedControl
          accessibilityLabel="Vibration"
          labels={LABELS}
          value={value}
          onChange={onChange}
        />
        {platform === 'ios' && (
          <AppText variant="secondary" color="textSecondary">
            iOS uses this pattern only while Waylist is open.
          </AppText>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.gutter },
});

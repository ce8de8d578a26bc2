import Slider from '@react-native-community/slider';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { InlineNote } from '../../components/feedback/InlineNote';
import { MAX_RADIUS_M, MIN_RADIUS_M, RELIABLE_RADIUS_M } from '../../domain/locationTask';
import { formatRadius } from '../../domain/locationTaskFormat';
import { useDependencies } from '../../hooks/useDependencies';
import { useTheme } from '../../theme/ThemeProvider';
import { SPACING, TOUCH_TARGET } from '../../theme/tokens';
import { getNearestStepIndex, RADIUS_STEPS_M } from './radiusSteps';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface RadiusSliderProps {
  radiusM: number;
  onChange(radiusM: number): void;
}

export function RadiusSlider({ radiusM, onChange }: RadiusSliderProps): ReactNode {
  const { colors } = useTheme();
  const { haptics } = useDependencies();
  const stepIndex = getNearestStepIndex(radiusM);

  function selectStep(nextIndex: number): void {
    if (nextIndex !== stepIndex && nextIndex >= 0 && nextIndex < RADIUS_STEPS_M.length) {
      haptics.trigger('selection');
      onChange(RADIUS_STEPS_M[nextIndex]);
    }
  }

  return (
    <View style={styles.container}>
      {/* The native slider holds a step index, so this view speaks for it in metres. */}
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label="Radius"
        aria-valuemin={MIN_RADIUS_M}
        aria-valuemax={MAX_RADIUS_M}
        aria-valuenow={radiusM}
        aria-valuetext={`${radiusM} metres`}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          selectStep(stepIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
      >
        <View aria-hidden>
          <View style={styles.labels}>
            <AppText variant="row">Radius</AppText>
            <AppText variant="button" color="primary">
              {formatRadius(radiusM)}
            </AppText>
          </View>
          <Slider
            tapToSeek
            step={1}
            minimumValue={0}
            maximumValue={RADIUS_STEPS_M.length - 1}
            value={stepIndex}
            onValueChange={value => selectStep(Math.round(value))}
            minimumTrackTintColor={colors.primary}
            maximumTrackTintColor={colors.outline}
            thumbTintColor={colors.primary}
            thumbSize={26}
            style={styles.slider}
          />
          <View style={styles.labels}>
            {[MIN_RADIUS_M, MAX_RADIUS_M].map(limitM => (
              <AppText key={limitM} variant="secondary" color="textSecondary">
                {formatRadius(limitM)}
              </AppText>
            ))}
          </View>
        </View>
      </View>
      {radiusM < RELIABLE_RADIUS_M && (
        <InlineNote
          icon={Info}
          tone="warning"
          text={`Phones may alert early or late for circles under ${formatRadius(RELIABLE_RADIUS_M)}.`}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md, padding: SPACING.gutter },
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
  slider: { height: TOUCH_TARGET, marginVertical: -SPACING.xs },
});

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../AppText';
import { useStyles } from './ProgressBar.styles';

/** `progress` runs from 0 to 1. */
export function ProgressBar({ label, progress }: { label: string; progress: number }): ReactNode {
  const styles = useStyles();
  const percentage = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.row}
    >
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percentage}%` }]} />
      </View>
      <AppText variant="caption" color="textSecondary" style={styles.percentage}>
        {percentage}%
      </AppText>
    </View>
  );
}

import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { Separator } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Switch } from '../../components/Switch';
import type { LocationTask } from '../../domain/locationTask';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { TONES } from '../../theme/tones';
import { useStyles } from './LocationTaskRow.styles';
import { useLocationTaskLabels } from './useLocationTaskLabels';
import { useMonitoringSwitch } from './useMonitoringSwitch';

interface LocationTaskRowProps {
  locationTask: LocationTask;
  isFirst: boolean;
  isLast: boolean;
  onPress(): void;
}

export function LocationTaskRow({
  locationTask,
  isFirst,
  isLast,
  onPress,
}: LocationTaskRowProps): ReactNode {
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  const { id, placeName, monitoring } = locationTask;
  const { regionText, statusText } = useLocationTaskLabels(locationTask);
  const setMonitoring = useMonitoringSwitch(id);

  return (
    <View style={[styles.cell, isFirst && styles.firstCell, isLast && styles.lastCell]}>
      {!isFirst && <Separator isInset={!isNarrow} />}
      <View style={styles.row}>
        <AppPressable
          accessibilityLabel={`${placeName}, ${regionText}, ${statusText.label}`}
          onPress={onPress}
          style={styles.link}
        >
          {!isNarrow && <IconTile icon={MapPin} tone={statusText.tone} />}
          <View style={styles.text}>
            <AppText variant="row" numberOfLines={2}>
              {placeName}
            </AppText>
            <AppText variant="secondary" color="textSecondary">
              {regionText}
            </AppText>
            <AppText variant="caption" color={TONES[statusText.tone].foreground}>
              {statusText.label}
            </AppText>
          </View>
        </AppPressable>
        <Switch
          // Without a key, the switch of a recycled row would animate to its new value.
          key={id}
          accessibilityLabel={`Monitor ${placeName}`}
          isOn={monitoring}
          onChange={setMonitoring}
        />
      </View>
    </View>
  );
}

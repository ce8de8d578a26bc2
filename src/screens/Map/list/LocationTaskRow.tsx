import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Separator } from '../../../components/cards/Card';
import { CardSegment } from '../../../components/cards/CardSegment';
import { AppPressable } from '../../../components/controls/AppPressable';
import { Switch } from '../../../components/controls/Switch';
import { IconTile } from '../../../components/IconTile';
import type { LocationTask } from '../../../domain/locationTask';
import { useIsNarrowLayout } from '../../../hooks/useIsNarrowLayout';
import { SPACING } from '../../../theme/tokens';
import { TONES } from '../../../theme/tones';
import { useLocationTaskLabels } from '../useLocationTaskLabels';
import { useMonitoringSwitch } from '../useMonitoringSwitch';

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
  const isNarrow = useIsNarrowLayout();
  const { id, placeName, monitoring } = locationTask;
  const { regionText, statusText } = useLocationTaskLabels(locationTask);
  const setMonitoring = useMonitoringSwitch(id);

  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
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
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.gutter },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    padding: SPACING.md,
    paddingLeft: SPACING.gutter,
  },
  text: { flex: 1, gap: 1 },
});

import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/cards/Card';
import { Button } from '../../../components/controls/Button';
import { IconButton } from '../../../components/controls/IconButton';
import { Switch } from '../../../components/controls/Switch';
import { IconTile } from '../../../components/IconTile';
import type { LocationTask } from '../../../domain/locationTask';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useIsNarrowLayout } from '../../../hooks/useIsNarrowLayout';
import { CHROME_MAX_FONT_SCALE, DURATIONS_MS, TOUCH_TARGET } from '../../../theme/tokens';
import { useLocationTaskLabels } from '../useLocationTaskLabels';
import { useMonitoringSwitch } from '../useMonitoringSwitch';
import { CardNotes } from './CardNotes';
import { CardTasks } from './CardTasks';
import { useStyles } from './LocationTaskCard.styles';

interface LocationTaskCardProps {
  locationTask: LocationTask;
  onClose(): void;
}

export function LocationTaskCard({ locationTask, onClose }: LocationTaskCardProps): ReactNode {
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  const navigation = useNavigation();
  const { id, placeName, monitoring } = locationTask;
  const { regionText, alertWindowText, statusText } = useLocationTaskLabels(locationTask);
  const setMonitoring = useMonitoringSwitch(id);

  useAnnouncement(`Showing ${placeName}`);

  return (
    <Animated.View entering={FadeInDown.duration(DURATIONS_MS.normal)} style={styles.container}>
      <Card isFloating onAccessibilityEscape={onClose} style={styles.card}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <View style={styles.header}>
            {!isNarrow && <IconTile icon={MapPin} tone={statusText.tone} size={50} />}
            <View style={styles.headerText}>
              <AppText role="heading" variant="heading">
                {placeName}
              </AppText>
              <AppText variant="secondary" color="textSecondary">
                {regionText}
              </AppText>
            </View>
            <IconButton
              icon={X}
              accessibilityLabel="Close"
              diameter={TOUCH_TARGET}
              onPress={onClose}
            />
          </View>
          <CardTasks locationTask={locationTask} />
          <CardNotes alertWindowText={alertWindowText} statusText={statusText} />
        </ScrollView>

        <View style={styles.footer}>
          <Switch accessibilityLabel="Monitoring" isOn={monitoring} onChange={setMonitoring} />
          <View accessible style={styles.status}>
            <AppText variant="row" maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}>
              Monitoring
            </AppText>
            <AppText
              variant="secondary"
              color={statusText.tone === 'warning' ? 'onWarningContainer' : 'textSecondary'}
              maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
            >
              {statusText.label}
            </AppText>
          </View>
          <Button
            variant="tonal"
            icon={isNarrow ? undefined : Pencil}
            label="Edit"
            maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
            onPress={() => navigation.navigate('LocationTaskEdit', { locationTask })}
          />
        </View>
      </Card>
    </Animated.View>
  );
}

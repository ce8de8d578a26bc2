import { FlashList } from '@shopify/flash-list';
import MapIcon from 'lucide-react-native/icons/map';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SectionLabel } from '../../../components/cards/Section';
import { Banner } from '../../../components/feedback/Banner';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { MarkIllustration } from '../../../components/Illustration';
import type { LocationTask } from '../../../domain/locationTask';
import { sortByPlaceName } from '../../../domain/locationTaskOrder';
import { formatCount } from '../../../domain/numberFormat';
import { useAppSelector } from '../../../hooks/useAppStore';
import type { MapAvailability } from '../../../platform/deviceInfo/DeviceInfo';
import { selectLocationTasks } from '../../../redux/slices/locationTasksSlice';
import { SPACING } from '../../../theme/tokens';
import type { MapPadding } from '../MapOverlay';
import { LocationTaskRow } from './LocationTaskRow';

const ADD_LOCATION_TASK_HINT = 'To add a place, search for it, or tap + when you are there.';

const UNAVAILABILITY_CAUSES = {
  'no-api-key': 'This copy of Waylist was built without a Google Maps key.',
  'no-play-services': 'It needs Google Play services, which this phone doesn’t have.',
};

interface LocationTaskListProps {
  mapAvailability: MapAvailability;
  padding: MapPadding;
  onSelect(locationTask: LocationTask): void;
}

export function LocationTaskList({
  mapAvailability,
  padding,
  onSelect,
}: LocationTaskListProps): ReactNode {
  const locationTasks = useAppSelector(selectLocationTasks);
  const rows = useMemo(() => sortByPlaceName(locationTasks), [locationTasks]);
  const isMapAvailable = mapAvailability === 'available';

  return (
    <View style={[StyleSheet.absoluteFill, { top: padding.top }]}>
      <FlashList
        data={rows}
        keyExtractor={locationTask => locationTask.id}
        renderItem={({ item, index }) => (
          <LocationTaskRow
            locationTask={item}
            isFirst={index === 0}
            isLast={index === rows.length - 1}
            onPress={() => onSelect(item)}
          />
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            {!isMapAvailable && (
              <Banner
                tone="primary"
                icon={MapIcon}
                title="The map isn’t available"
                message={`${UNAVAILABILITY_CAUSES[mapAvailability]} ${ADD_LOCATION_TASK_HINT}`}
              />
            )}
            {rows.length > 0 && <SectionLabel label={formatCount(rows.length, 'place')} />}
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            illustration={<MarkIllustration />}
            title="No places yet"
            message={
              isMapAvailable ? ADD_LOCATION_TASK_HINT : 'Your place reminders will be listed here.'
            }
          />
        }
        contentContainerStyle={[styles.content, { paddingBottom: padding.bottom + SPACING.sm }]}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  header: { gap: SPACING.md, paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.sm },
});

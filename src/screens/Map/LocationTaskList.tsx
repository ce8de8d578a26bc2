import { FlashList } from '@shopify/flash-list';
import MapIcon from 'lucide-react-native/icons/map';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { MarkIllustration } from '../../components/Illustration';
import { SectionLabel } from '../../components/Section';
import type { LocationTask } from '../../domain/locationTask';
import { formatCount } from '../../domain/numberFormat';
import { useAppSelector } from '../../hooks/useAppStore';
import type { MapAvailability } from '../../platform/deviceInfo/DeviceInfo';
import { selectLocationTasks } from '../../redux/slices/locationTasksSlice';
import { SPACING, TOUCH_TARGET } from '../../theme/tokens';
import { EMPTY_MAP_MESSAGE } from './EmptyMapHint';
import { LocationTaskRow } from './LocationTaskRow';
import type { MapPadding } from './MapOverlay';

const ADD_BUTTON_CLEARANCE = TOUCH_TARGET + SPACING.xxl;

const UNAVAILABILITY_CAUSES = {
  'no-api-key': 'This copy of Waylist was built without a Google Maps key.',
  'no-play-services': 'It needs Google Play services, which this phone doesn’t have.',
};

interface LocationTaskListProps {
  mapAvailability: MapAvailability;
  padding: MapPadding;
  onSelect(locationTask: LocationTask): void;
}

function sortByPlaceName(locationTasks: LocationTask[]): LocationTask[] {
  const collator = new Intl.Collator('en-GB', { numeric: true });
  return [...locationTasks].sort((left, right) =>
    collator.compare(left.placeName, right.placeName),
  );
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
                message={`${UNAVAILABILITY_CAUSES[mapAvailability]} To add a place, search for it, or tap + when you are there.`}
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
              isMapAvailable ? EMPTY_MAP_MESSAGE : 'Your place reminders will be listed here.'
            }
          />
        }
        contentContainerStyle={[
          styles.content,
          { paddingBottom: padding.bottom + ADD_BUTTON_CLEARANCE },
        ]}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.gutter },
  header: { gap: SPACING.md, paddingVertical: SPACING.sm },
});

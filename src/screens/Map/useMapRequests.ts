import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import type { LocationTask } from '../../domain/locationTask';
import { useAppSelector } from '../../hooks/useAppStore';
import type { TabScreenProps } from '../../navigation/routes';
import { selectLocationTask } from '../../redux/slices/locationTasksSlice';
import { parseSearchQuery, type NewLocationTask } from './search/searchQuery';

interface MapRequestHandlers {
  onSelect(locationTask: LocationTask): void;
  onAdd(newLocationTask: NewLocationTask): void;
  onSearch(text: string): void;
}

/** Acts once on the route parameters that a notification, a link or the editor sets. */
export function useMapRequests({ onSelect, onAdd, onSearch }: MapRequestHandlers): void {
  const navigation = useNavigation<TabScreenProps<'Map'>['navigation']>();
  const { locationTaskId = null, geoUri } = useRoute<TabScreenProps<'Map'>['route']>().params ?? {};
  const locationTask = useAppSelector(state => selectLocationTask(state, locationTaskId));

  function openGeoUri(uri: string): void {
    const query = parseSearchQuery(uri);
    if (query.type === 'point') {
      onAdd(query.newLocationTask);
    } else {
      // The search results explain an unusable URI.
      onSearch(query.type === 'name' ? query.name : uri);
    }
  }

  const handleRequest = useEffectEvent(() => {
    navigation.setParams({ locationTaskId: undefined, geoUri: undefined });
    if (locationTask) {
      onSelect(locationTask);
    } else if (geoUri) {
      openGeoUri(geoUri);
    }
  });

  useEffect(() => {
    if (locationTaskId || geoUri) {
      handleRequest();
    }
  }, [geoUri, locationTaskId]);
}

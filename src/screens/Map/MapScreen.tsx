import { useState, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import type { GeoPoint } from '../../domain/geo';
import type { LocationTask } from '../../domain/locationTask';
import {
  createMapRegion,
  DEFAULT_MAP_REGION,
  getCircleZoom,
  getRegionCenter,
} from '../../domain/mapRegion';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useAppSelector } from '../../hooks/useAppStore';
import { useDependencies } from '../../hooks/useDependencies';
import { useTabBarLayout } from '../../hooks/useTabBarLayout';
import type { TabScreenProps } from '../../navigation/routes';
import { selectLocationTasks } from '../../redux/slices/locationTasksSlice';
import { SPACING } from '../../theme/tokens';
import { LocationTaskCard } from './card/LocationTaskCard';
import { useCardSelection } from './card/useCardSelection';
import { EmptyMapHint } from './EmptyMapHint';
import { LocationTaskList } from './list/LocationTaskList';
import { MapBanner } from './MapBanner';
import { MapButtons } from './MapButtons';
import { MapOverlay } from './MapOverlay';
import { PinMap } from './PinMap';
import { MapSearchBar } from './search/MapSearchBar';
import type { NewLocationTask } from './search/searchQuery';
import { SearchResults } from './search/SearchResults';
import { useIsScreenVisible } from './useIsScreenVisible';
import { useMapCamera } from './useMapCamera';
import { useMapRequests } from './useMapRequests';
import { useUserLocator } from './useUserLocator';

const SELECTED_CIRCLE_DIAMETER_DP = 184;

export function MapScreen({ navigation }: TabScreenProps<'Map'>): ReactNode {
  const { deviceInfo, haptics } = useDependencies();
  const { clearance } = useTabBarLayout();
  const isEmpty = useAppSelector(state => selectLocationTasks(state).length === 0);
  const [mapAvailability] = useState(() => deviceInfo.getMapAvailability());
  const [query, setQuery] = useState('');
  const [isQuerySubmitted, setIsQuerySubmitted] = useState(false);
  const [isListChosen, setIsListChosen] = useState(false);
  const [padding, setPadding] = useState({ top: 0, bottom: 0 });
  const isVisible = useIsScreenVisible();
  const locator = useUserLocator();
  const camera = useMapCamera();
  const { selected, setSelection } = useCardSelection(camera, padding);

  const isMapAvailable = mapAvailability === 'available';
  const isMapShown = isMapAvailable && !isListChosen;
  const isSearching = query.trim() !== '';

  function changeQuery(text: string): void {
    setQuery(text);
    setIsQuerySubmitted(false);
  }

  function closeSearch(): void {
    Keyboard.dismiss();
    changeQuery('');
  }

  function closeSearchAndCard(): void {
    closeSearch();
    setSelection(null);
  }

  function closeTopLayer(): void {
    if (isSearching) {
      closeSearch();
    } else {
      closeSearchAndCard();
      setIsListChosen(false);
    }
  }

  function toggleList(): void {
    closeSearchAndCard();
    setIsListChosen(!isListChosen);
  }

  function openCard(locationTaskId: string, zoom = camera.region?.zoom): void {
    closeSearch();
    setIsListChosen(false);
    setSelection({ locationTaskId, zoom });
  }

  function zoomToLocationTask(locationTask: LocationTask): void {
    openCard(locationTask.id, getCircleZoom(locationTask, SELECTED_CIRCLE_DIAMETER_DP));
  }

  function openNewLocationTask(newLocationTask: NewLocationTask, zoom?: number): void {
    closeSearchAndCard();
    camera.moveCamera(createMapRegion(newLocationTask.point, zoom));
    navigation.navigate('LocationTaskEdit', newLocationTask);
  }

  function handleLongPress(point: GeoPoint): void {
    haptics.trigger('mediumImpact');
    closeSearchAndCard();
    navigation.navigate('LocationTaskEdit', { point });
  }

  useAndroidBack(isSearching || selected !== undefined || isListChosen, closeTopLayer);
  useMapRequests({
    onSelect: zoomToLocationTask,
    onAdd: openNewLocationTask,
    onSearch: changeQuery,
  });

  const buttons = (
    <MapButtons
      camera={camera}
      locator={locator}
      isMapShown={isMapShown}
      onAdd={openNewLocationTask}
    />
  );

  return (
    <View style={[styles.screen, { paddingBottom: clearance }]}>
      {isMapShown && isVisible && (
        <PinMap
          camera={camera}
          selectedId={selected?.id}
          padding={padding}
          showsUserLocation={locator.hasLocationAccess}
          onPress={closeTopLayer}
          onLongPress={handleLongPress}
          onPinPress={openCard}
        />
      )}
      <MapSearchBar
        query={query}
        onChangeQuery={changeQuery}
        onSubmit={() => setIsQuerySubmitted(true)}
        isListShown={!isMapShown}
        onToggleList={isMapAvailable ? toggleList : undefined}
      >
        {/* A button that floated above the list would cover a row's switch. */}
        {!isMapShown && !isSearching && buttons}
      </MapSearchBar>
      {!isMapShown && !isSearching && (
        <LocationTaskList
          mapAvailability={mapAvailability}
          padding={padding}
          onSelect={zoomToLocationTask}
        />
      )}
      {/* Always mounted, because it ignores a keyboard that opened before it was. */}
      <KeyboardAvoidingView
        behavior="padding"
        enabled={isSearching}
        keyboardVerticalOffset={SPACING.sm}
        style={isSearching && styles.searchArea}
      >
        {isSearching && (
          <SearchResults
            text={query}
            isSubmitted={isQuerySubmitted}
            origin={getRegionCenter(camera.region ?? DEFAULT_MAP_REGION)}
            isMapAvailable={isMapAvailable}
            onSelect={zoomToLocationTask}
            onAdd={openNewLocationTask}
          />
        )}
      </KeyboardAvoidingView>
      {!isSearching && (
        <MapOverlay
          banner={<MapBanner locator={locator} isCardOpen={selected !== undefined} />}
          buttons={isMapShown && buttons}
          onPaddingChange={setPadding}
        >
          {isEmpty && isMapShown && <EmptyMapHint />}
          {selected && (
            <LocationTaskCard
              key={selected.id}
              locationTask={selected}
              onClose={closeSearchAndCard}
            />
          )}
        </MapOverlay>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  searchArea: { flex: 1, pointerEvents: 'box-none' },
});

import { useNavigation } from '@react-navigation/native';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { IconButton } from '../../components/controls/IconButton';
import { createMapRegion, getRegionCenter } from '../../domain/mapRegion';
import { useAppDispatch } from '../../hooks/useAppStore';
import { checkPosition } from '../../redux/thunks/syncThunks';
import { TOUCH_TARGET } from '../../theme/tokens';
import { SEARCH_BAR_BUTTON_DIAMETER } from './search/MapSearchBar';
import type { NewLocationTask } from './search/searchQuery';
import type { MapCamera } from './useMapCamera';
import type { UserLocator } from './useUserLocator';

interface MapButtonsProps {
  camera: MapCamera;
  locator: UserLocator;
  isMapShown: boolean;
  onAdd(newLocationTask: NewLocationTask): void;
}

export function MapButtons({ camera, locator, isMapShown, onAdd }: MapButtonsProps): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [isLocating, setIsLocating] = useState(false);
  const [isAdding, setIsAdding] = useState(false);

  async function centerOnUser(): Promise<void> {
    setIsLocating(true);
    const position = await locator.locateUser();
    setIsLocating(false);
    if (position) {
      camera.moveCamera(createMapRegion(position));
    }
  }

  async function addAtCurrentPosition(): Promise<void> {
    // A visible map has a centre to use instead, so only the list prompts for permission.
    const mapCenter = isMapShown && camera.region && getRegionCenter(camera.region);
    setIsAdding(true);
    const point = mapCenter
      ? ((await dispatch(checkPosition())) ?? mapCenter)
      : await locator.locateUser();
    setIsAdding(false);
    // A fix can take seconds, and the user may have left by then.
    if (point && navigation.isFocused()) {
      onAdd({ point });
    }
  }

  return (
    <>
      {isMapShown && (
        <IconButton
          variant="floating"
          icon={LocateFixed}
          color="primary"
          accessibilityLabel="Show my position"
          diameter={TOUCH_TARGET}
          isBusy={isLocating}
          onPress={centerOnUser}
        />
      )}
      <IconButton
        variant="filled"
        icon={Plus}
        accessibilityLabel="Add a place reminder"
        diameter={isMapShown ? TOUCH_TARGET : SEARCH_BAR_BUTTON_DIAMETER}
        isBusy={isAdding}
        onPress={addAtCurrentPosition}
      />
    </>
  );
}

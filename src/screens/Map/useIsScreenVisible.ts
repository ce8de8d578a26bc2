import { useIsFocused, useNavigationState, useRoute } from '@react-navigation/native';
import { useDependencies } from '../../hooks/useDependencies';

/** True while a tab's screen is focused, and on iOS also while it shows behind a sheet. */
export function useIsScreenVisible(): boolean {
  const { deviceInfo } = useDependencies();
  const { key } = useRoute();
  const isFocused = useIsFocused();
  const isTabSelected = useNavigationState(state => state.routes[state.index].key === key);
  return deviceInfo.platform === 'ios' ? isTabSelected : isFocused;
}

import { useNavigation } from '@react-navigation/native';
import { AccessibilityInfo } from 'react-native';
import { MONITORING_MESSAGES } from '../../components/feedback/monitoringMessages';
import { isPermissionRefusal } from '../../domain/monitoringStatus';
import { useCommit } from '../../hooks/useCommit';
import { editLocationTask } from '../../redux/thunks/locationTaskThunks';

/** Returns the switch's change handler. It opens the explanation if a permission is missing. */
export function useMonitoringSwitch(locationTaskId: string): (isOn: boolean) => Promise<void> {
  const commit = useCommit();
  const navigation = useNavigation();

  return async monitoring => {
    const result = await commit(editLocationTask(locationTaskId, { monitoring }));
    const refusal = result.isSaved ? result.value?.refusal : undefined;
    if (!refusal) {
      return;
    }
    if (isPermissionRefusal(refusal)) {
      navigation.navigate('Permissions');
    } else {
      AccessibilityInfo.announceForAccessibility(MONITORING_MESSAGES[refusal].title);
    }
  };
}

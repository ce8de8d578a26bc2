import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { showErrorToast } from '../components/feedback/ErrorToast';
import { MONITORING_MESSAGES } from '../components/feedback/monitoringMessages';
import { postTestAlert, type TestAlertResult } from '../redux/thunks/settingsThunks';
import { logError } from '../utils/errors';
import { useAppDispatch } from './useAppStore';

interface TestAlert {
  /** Of the latest attempt. Null before the first, and after an error. */
  result: TestAlertResult | null;
  /** Never rejects. */
  sendTestAlert(): Promise<void>;
}

export function useTestAlert(): TestAlert {
  const dispatch = useAppDispatch();
  const [result, setResult] = useState<TestAlertResult | null>(null);

  async function sendTestAlert(): Promise<void> {
    try {
      const nextResult = await dispatch(postTestAlert());
      setResult(nextResult);
      if (nextResult !== 'posted') {
        // iOS has no live regions, so VoiceOver would not read the banner that appears.
        AccessibilityInfo.announceForAccessibility(MONITORING_MESSAGES[nextResult].title);
      }
    } catch (error) {
      logError('postTestAlert', error);
      setResult(null);
      showErrorToast({
        title: 'The alert wasn’t sent',
        message: 'Try again. If it keeps happening, restart your phone.',
      });
    }
  }

  return { result, sendTestAlert };
}

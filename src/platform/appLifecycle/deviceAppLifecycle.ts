import { AppState } from 'react-native';
import { logRejection } from '../../utils/errors';
import type { AppLifecycle } from './AppLifecycle';

/**
 * Only `active` counts as the foreground. A foreground launch can still be `background` or
 * `inactive` when the UI mounts, and it then reaches `onForeground` instead.
 */
export const deviceAppLifecycle: AppLifecycle = {
  isInForeground: () => AppState.currentState === 'active',

  onForeground(listener) {
    // Android repeats `active` when its module is created while the activity is resumed.
    let previousState = AppState.currentState;
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active' && previousState !== 'active') {
        logRejection('Foreground listener', listener());
      }
      previousState = state;
    });
    return () => subscription.remove();
  },
};

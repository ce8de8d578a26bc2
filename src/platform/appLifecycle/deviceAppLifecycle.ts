import { AppState } from 'react-native';
import { logRejection } from '../../utils/errors';
import type { AppLifecycle } from './AppLifecycle';

export const deviceAppLifecycle: AppLifecycle = {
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

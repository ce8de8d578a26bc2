import HapticFeedback from 'react-native-haptic-feedback';
import type { Haptics } from './Haptics';

const FEEDBACK_TYPES = {
  selection: 'selection',
  lightImpact: 'impactLight',
  mediumImpact: 'impactMedium',
} as const;

export const deviceHaptics: Haptics = {
  trigger: effect => HapticFeedback.trigger(FEEDBACK_TYPES[effect]),
};

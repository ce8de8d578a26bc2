import type { ImageRequireSource } from 'react-native';
import type { Accent } from '../../domain/settings';
import type { ColorScheme } from '../../theme/palette';

export const PIN_SIZES = {
  normal: { width: 32, height: 42 },
  selected: { width: 44, height: 58 },
};

type PinImageName = `${Accent | 'off'}-${ColorScheme}-${keyof typeof PIN_SIZES}`;

/** Metro resolves only literal paths. Each pin's tip is at the bottom centre of its image. */
export const PIN_IMAGES: Record<PinImageName, ImageRequireSource> = {
  'emerald-light-normal': require('../../../assets/images/pins/emerald-light.png'),
  'emerald-light-selected': require('../../../assets/images/pins/emerald-light-selected.png'),
  'emerald-dark-normal': require('../../../assets/images/pins/emerald-dark.png'),
  'emerald-dark-selected': require('../../../assets/images/pins/emerald-dark-selected.png'),
  'blue-light-normal': require('../../../assets/images/pins/blue-light.png'),
  'blue-light-selected': require('../../../assets/images/pins/blue-light-selected.png'),
  'blue-dark-normal': require('../../../assets/images/pins/blue-dark.png'),
  'blue-dark-selected': require('../../../assets/images/pins/blue-dark-selected.png'),
  'purple-light-normal': require('../../../assets/images/pins/purple-light.png'),
  'purple-light-selected': require('../../../assets/images/pins/purple-light-selected.png'),
  'purple-dark-normal': require('../../../assets/images/pins/purple-dark.png'),
  'purple-dark-selected': require('../../../assets/images/pins/purple-dark-selected.png'),
  'orange-light-normal': require('../../../assets/images/pins/orange-light.png'),
  'orange-light-selected': require('../../../assets/images/pins/orange-light-selected.png'),
  'orange-dark-normal': require('../../../assets/images/pins/orange-dark.png'),
  'orange-dark-selected': require('../../../assets/images/pins/orange-dark-selected.png'),
  'pink-light-normal': require('../../../assets/images/pins/pink-light.png'),
  'pink-light-selected': require('../../../assets/images/pins/pink-light-selected.png'),
  'pink-dark-normal': require('../../../assets/images/pins/pink-dark.png'),
  'pink-dark-selected': require('../../../assets/images/pins/pink-dark-selected.png'),
  'off-light-normal': require('../../../assets/images/pins/off-light.png'),
  'off-light-selected': require('../../../assets/images/pins/off-light-selected.png'),
  'off-dark-normal': require('../../../assets/images/pins/off-dark.png'),
  'off-dark-selected': require('../../../assets/images/pins/off-dark-selected.png'),
};

import type { LucideIcon } from 'lucide-react-native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Bell from 'lucide-react-native/icons/bell';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Droplet from 'lucide-react-native/icons/droplet';
import Music from 'lucide-react-native/icons/music';
import Radio from 'lucide-react-native/icons/radio';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactNode } from 'react';
import { CardRow } from '../../components/cards/CardRow';
import { AppPressable } from '../../components/controls/AppPressable';
import { Icon } from '../../components/Icon';
import type { SoundId } from '../../domain/settings';
import { SOUND_LABELS } from './soundLabels';

const ICONS: Record<SoundId, LucideIcon> = {
  marimba: Music,
  chime: Wind,
  harp: AudioLines,
  bell: Bell,
  droplet: Droplet,
  beacon: Radio,
};

interface SoundRowProps {
  soundId: SoundId;
  isSelected: boolean;
  onPress(): void;
}

export function SoundRow({ soundId, isSelected, onPress }: SoundRowProps): ReactNode {
  const { name, description } = SOUND_LABELS[soundId];
  return (
    <AppPressable
      role="radio"
      accessibilityLabel={name}
      accessibilityHint={description}
      aria-checked={isSelected}
      onPress={onPress}
    >
      <CardRow
        icon={ICONS[soundId]}
        tone={isSelected ? 'primary' : 'neutral'}
        title={name}
        subtitle={description}
        accessory={
          <Icon
            icon={isSelected ? CircleCheck : Circle}
            color={isSelected ? 'primary' : 'outline'}
            size={24}
          />
        }
      />
    </AppPressable>
  );
}

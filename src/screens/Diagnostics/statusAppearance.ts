import type { LucideIcon } from 'lucide-react-native';
import BellOff from 'lucide-react-native/icons/bell-off';
import Shield from 'lucide-react-native/icons/shield';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { Tone } from '../../theme/tones';
import type { DiagnosisSummary } from './diagnosis';

export const STATUS_APPEARANCES: Record<
  DiagnosisSummary['status'],
  { icon: LucideIcon; tone: Tone }
> = {
  ready: { icon: ShieldCheck, tone: 'primary' },
  unused: { icon: Shield, tone: 'primary' },
  late: { icon: TriangleAlert, tone: 'warning' },
  silent: { icon: VolumeX, tone: 'warning' },
  blocked: { icon: BellOff, tone: 'error' },
};

import type { SoundId } from '../../domain/settings';

export const SOUND_LABELS: Record<SoundId, { name: string; description: string }> = {
  marimba: { name: 'Marimba', description: 'A warm, wooden tune' },
  chime: { name: 'Chime', description: 'Three falling notes' },
  harp: { name: 'Harp', description: 'A gentle rising sweep' },
  bell: { name: 'Bell', description: 'Two clear strikes' },
  droplet: { name: 'Droplet', description: 'Light and short' },
  beacon: { name: 'Beacon', description: 'Hard to miss' },
};

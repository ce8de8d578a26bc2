import type { SoundId } from '../../src/domain/settings';
import {
  BUBBLE,
  CAST_BELL,
  METAL_BAR,
  PLUCKED_STRING,
  SOFT_SQUARE_WAVE,
  WOODEN_BAR,
} from './instruments';
import type { Score } from './synthesizer';

// MIDI note numbers. They start at 523 Hz because a phone's speaker is weak below that.
const [C5, E5, G5, A5] = [72, 76, 79, 81];
const [C6, D6, E6, G6, A6] = [84, 86, 88, 91, 93];

export const SCORES: Record<SoundId, Score> = {
  marimba: {
    durationS: 2.1,
    instrument: WOODEN_BAR,
    notes: [
      [0, G5, 1],
      [0.15, C6, 0.85],
      [0.3, E6, 0.9],
      [0.6, D6, 0.9],
      [0.75, G5, 0.8],
      [0.9, D6, 0.8],
      [1.2, C6, 0.8],
      [1.2, E5, 0.3],
    ],
  },
  chime: {
    durationS: 2.8,
    instrument: METAL_BAR,
    notes: [
      [0, G6, 1],
      [0.4, E6, 0.95],
      [0.8, C6, 1],
    ],
  },
  harp: {
    durationS: 2.6,
    instrument: PLUCKED_STRING,
    notes: [
      [0, C5, 1],
      [0.12, E5, 0.9],
      [0.24, G5, 0.8],
      [0.36, C6, 0.75],
      [0.48, D6, 0.65],
      [0.6, E6, 0.7],
      [0.9, G6, 0.9],
      [0.93, C6, 0.6],
    ],
  },
  bell: {
    durationS: 3,
    instrument: CAST_BELL,
    notes: [
      [0, A5, 1],
      [0.8, A5, 0.8],
    ],
  },
  droplet: {
    durationS: 1.7,
    instrument: BUBBLE,
    notes: [
      [0, D6, 1],
      [0.2, A6, 0.9],
      [0.62, C6, 1],
      [0.82, E6, 0.9],
      [1.1, G6, 1],
    ],
  },
  beacon: {
    durationS: 2.4,
    instrument: SOFT_SQUARE_WAVE,
    notes: [
      [0, A5, 0.9],
      [0.18, D6, 0.8],
      [0.75, A5, 1],
      [0.93, D6, 0.9],
      [1.5, A5, 1],
      [1.68, D6, 1],
    ],
  },
};

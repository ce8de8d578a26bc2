import type { Instrument } from './synthesizer';

/** A marimba bar is tuned so that its overtones are near 4 and 10 times the fundamental. */
export const WOODEN_BAR: Instrument = {
  attackS: 0.003,
  overtones: [
    { frequencyRatio: 1, gain: 1, decayS: 0.22 },
    { frequencyRatio: 3.98, gain: 0.35, decayS: 0.05 },
    { frequencyRatio: 9.2, gain: 0.06, decayS: 0.015 },
  ],
};

/** An untuned bar has inharmonic overtones. The detuned fundamental adds a slow tremolo. */
export const METAL_BAR: Instrument = {
  attackS: 0.003,
  overtones: [
    { frequencyRatio: 1, gain: 1, decayS: 0.6 },
    { frequencyRatio: 1.003, gain: 0.2, decayS: 0.7 },
    { frequencyRatio: 2.76, gain: 0.18, decayS: 0.2 },
    { frequencyRatio: 5.4, gain: 0.05, decayS: 0.06 },
  ],
};

export const PLUCKED_STRING: Instrument = {
  attackS: 0.005,
  overtones: [1, 2, 3, 4, 5, 6].map(harmonic => ({
    frequencyRatio: harmonic,
    gain: harmonic ** -1.5,
    decayS: 0.6 * harmonic ** -0.8,
  })),
};

/** Hum, prime, major-third tierce, quint, nominal and two upper partials. */
export const CAST_BELL: Instrument = {
  attackS: 0.003,
  overtones: [
    { frequencyRatio: 0.5, gain: 0.2, decayS: 1.1 },
    { frequencyRatio: 1, gain: 1, decayS: 0.8 },
    { frequencyRatio: 1.25, gain: 0.3, decayS: 0.55 },
    { frequencyRatio: 1.5, gain: 0.15, decayS: 0.4 },
    { frequencyRatio: 2, gain: 0.45, decayS: 0.6 },
    { frequencyRatio: 2.006, gain: 0.15, decayS: 0.6 },
    { frequencyRatio: 3.01, gain: 0.2, decayS: 0.25 },
    { frequencyRatio: 4.17, gain: 0.1, decayS: 0.12 },
  ],
};

/** The resonance of a bubble rises as it nears the surface of the water. */
export const BUBBLE: Instrument = {
  attackS: 0.004,
  glide: { startRatio: 0.45, timeConstantS: 0.035 },
  overtones: [
    { frequencyRatio: 1, gain: 1, decayS: 0.09 },
    { frequencyRatio: 2, gain: 0.08, decayS: 0.04 },
  ],
};

export const SOFT_SQUARE_WAVE: Instrument = {
  attackS: 0.06,
  overtones: [
    { frequencyRatio: 1, gain: 1, decayS: 0.16 },
    { frequencyRatio: 3, gain: 0.25, decayS: 0.14 },
    { frequencyRatio: 5, gain: 0.07, decayS: 0.1 },
  ],
};

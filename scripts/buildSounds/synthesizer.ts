export const SAMPLE_RATE_HZ = 44_100;

/** −1 dBFS, which leaves headroom for the phone's resampler. */
const PEAK_AMPLITUDE = 0.89;
const MAX_INT16 = 32_767;
const FADE_OUT_S = 0.3;

/** One sine component of a note. */
interface Overtone {
  frequencyRatio: number;
  gain: number;
  /** Time for the amplitude to fall to 1/e. */
  decayS: number;
}

export interface Instrument {
  attackS: number;
  overtones: Overtone[];
  /** Starts each note at `startRatio` times its frequency and slides to that frequency. */
  glide?: { startRatio: number; timeConstantS: number };
}

export type Note = [startS: number, midiNumber: number, gain: number];

export interface Score {
  durationS: number;
  instrument: Instrument;
  notes: Note[];
}

/** Rises smoothly from 0 to 1 as `progress` does, because a step in amplitude is heard as a click. */
function getRampGain(progress: number): number {
  return (1 - Math.cos(Math.PI * Math.min(progress, 1))) / 2;
}

/** The integral of the note's frequency over its first `elapsedS` seconds. */
function countCycles({ glide }: Instrument, midiNumber: number, elapsedS: number): number {
  const frequencyHz = 440 * 2 ** ((midiNumber - 69) / 12);
  const lagS = glide
    ? (1 - glide.startRatio) * glide.timeConstantS * (1 - Math.exp(-elapsedS / glide.timeConstantS))
    : 0;
  return frequencyHz * (elapsedS - lagS);
}

function getAmplitude({ instrument, notes }: Score, timeS: number): number {
  let amplitude = 0;
  for (const [startS, midiNumber, noteGain] of notes) {
    const elapsedS = timeS - startS;
    if (elapsedS < 0) {
      continue;
    }
    const phase = 2 * Math.PI * countCycles(instrument, midiNumber, elapsedS);
    const attackGain = noteGain * getRampGain(elapsedS / instrument.attackS);
    for (const { frequencyRatio, gain, decayS } of instrument.overtones) {
      const envelope = attackGain * gain * Math.exp(-elapsedS / decayS);
      amplitude += envelope * Math.sin(phase * frequencyRatio);
    }
  }
  return amplitude;
}

/** Renders the score by additive synthesis, normalised to PEAK_AMPLITUDE. */
export function renderScore(score: Score): Int16Array {
  const amplitudes = Float64Array.from({ length: score.durationS * SAMPLE_RATE_HZ }, (_, index) => {
    const timeS = index / SAMPLE_RATE_HZ;
    return getAmplitude(score, timeS) * getRampGain((score.durationS - timeS) / FADE_OUT_S);
  });
  const peak = amplitudes.reduce((max, amplitude) => Math.max(max, Math.abs(amplitude)), 0);
  const scale = (PEAK_AMPLITUDE * MAX_INT16) / peak;
  return Int16Array.from(amplitudes, amplitude => Math.round(amplitude * scale));
}

import { readFileSync } from 'node:fs';
import path from 'node:path';
import { WaveFile } from 'wavefile';
import { SOUND_IDS } from '../../src/domain/settings';

describe.each(SOUND_IDS)('%s.wav', soundId => {
  const waveFile = new WaveFile(
    readFileSync(path.join(__dirname, `../../assets/res/raw/${soundId}.wav`)),
  );
  const amplitudes = waveFile.getSamples().map(sample => sample / 32_768);

  test('is 16-bit mono PCM', () => {
    expect(waveFile.fmt).toMatchObject({ audioFormat: 1, numChannels: 1, bitsPerSample: 16 });
  });

  test('has an RMS level above −16 dBFS', () => {
    const energy = amplitudes.reduce((sum, amplitude) => sum + amplitude ** 2, 0);

    expect(10 * Math.log10(energy / amplitudes.length)).toBeGreaterThan(-16);
  });

  test('has no clipped sample', () => {
    expect(amplitudes.filter(amplitude => Math.abs(amplitude) > 0.9)).toHaveLength(0);
  });

  test('starts and ends in silence', () => {
    expect([amplitudes.at(0), amplitudes.at(-1)]).toEqual([0, 0]);
  });
});

import { WaveFile } from 'wavefile';
import { SOUND_IDS } from '../../src/domain/settings';
import { writeProjectFile } from '../writeProjectFile';
import { SCORES } from './scores';
import { renderScore, SAMPLE_RATE_HZ } from './synthesizer';

const CHANNEL_COUNT = 1;
const BIT_DEPTH = '16';

for (const soundId of SOUND_IDS) {
  const waveFile = new WaveFile();
  waveFile.fromScratch(CHANNEL_COUNT, SAMPLE_RATE_HZ, BIT_DEPTH, renderScore(SCORES[soundId]));
  writeProjectFile(`assets/res/raw/${soundId}.wav`, waveFile.toBuffer());
}

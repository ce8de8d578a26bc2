import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { PNG } from 'pngjs';
import { ACCENTS } from '../../src/domain/settings';

function readImages(relativeDirectory) {
  const directory = path.join(__dirname, '../..', relativeDirectory);
  return readdirSync(directory)
    .filter(fileName => fileName.endsWith('.png'))
    .map(fileName => ({
      fileName,
      ...PNG.sync.read(readFileSync(path.join(directory, fileName))),
    }));
}

/** The horizontal distance from the centre to the bottom row's centre of opacity, in pixels. */
function getTipOffset({ data, width }) {
  const alphas = Array.from(data.subarray(-4 * width)).filter((_, index) => index % 4 === 3);
  const moment = alphas.reduce((sum, alpha, x) => sum + alpha * (x + 0.5 - width / 2), 0);
  return Math.abs(moment / alphas.reduce((sum, alpha) => sum + alpha));
}

test.each([...ACCENTS, 'off'])('the %s pin has 2 colour schemes, 2 sizes and 3 scales', variant => {
  const fileNames = readdirSync(path.join(__dirname, '../../assets/images/pins'));

  expect(fileNames.filter(fileName => fileName.startsWith(`${variant}-`))).toHaveLength(12);
});

test('every pin has its tip at the bottom centre', () => {
  const tipOffsets = readImages('assets/images/pins').map(getTipOffset);

  expect(Math.max(...tipOffsets)).toBeLessThan(0.25);
});

test('no iOS app icon has an alpha channel', () => {
  const icons = readImages('ios/Waylist/Images.xcassets/AppIcon.appiconset');

  expect(new Set(icons.map(icon => icon.alpha))).toEqual(new Set([false]));
});

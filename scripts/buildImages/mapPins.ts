import { ACCENTS, DEFAULT_SETTINGS } from '../../src/domain/settings';
import { MARK_HEIGHT } from '../../src/theme/mark';
import { createPalette } from '../../src/theme/palette';
import { writeProjectFile } from '../writeProjectFile';
import { buildMarkShapes, COLOR_SCHEMES } from './artwork';
import { renderPng, type Shape } from './drawing';

const OUTLINE_WIDTH = 2;

const PIN_SIZES = [
  { sizeSuffix: '', width: 32, height: 42 },
  { sizeSuffix: '-selected', width: 44, height: 58 },
];

const SCALES = [
  { scaleSuffix: '', scale: 1 },
  { scaleSuffix: '@2x', scale: 2 },
  { scaleSuffix: '@3x', scale: 3 },
];

function writePinImages(baseName: string, shapes: Shape[]): void {
  for (const { sizeSuffix, width, height } of PIN_SIZES) {
    // The outline's tip touches the bottom edge, where the map anchors the image.
    const markHeight = (height * MARK_HEIGHT) / (MARK_HEIGHT + OUTLINE_WIDTH);
    for (const { scaleSuffix, scale } of SCALES) {
      writeProjectFile(
        `assets/images/pins/${baseName}${sizeSuffix}${scaleSuffix}.png`,
        renderPng({ width, height, markHeight, shapes }, width * scale),
      );
    }
  }
}

export function writeMapPins(): void {
  for (const colorScheme of COLOR_SCHEMES) {
    const { surface, textSecondary } = createPalette(colorScheme, DEFAULT_SETTINGS.accent);
    writePinImages(
      `off-${colorScheme}`,
      buildMarkShapes(surface, textSecondary, { color: textSecondary, width: OUTLINE_WIDTH }),
    );
    for (const accent of ACCENTS) {
      const { primary, onPrimary } = createPalette(colorScheme, accent);
      writePinImages(
        `${accent}-${colorScheme}`,
        buildMarkShapes(primary, onPrimary, { color: surface, width: OUTLINE_WIDTH }),
      );
    }
  }
}

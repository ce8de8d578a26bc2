import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import {
  MARK_CHECK_PATH,
  MARK_CHECK_STROKE_WIDTH,
  MARK_HEIGHT,
  MARK_PIN_PATH,
} from '../../src/theme/mark';
import { createPalette, type ColorScheme } from '../../src/theme/palette';
import type { Drawing, Shape } from './drawing';
import { buildCirclePath, buildSquarePath } from './paths';

export const COLOR_SCHEMES: ColorScheme[] = ['light', 'dark'];
export const ICON_PALETTE = createPalette('light', DEFAULT_SETTINGS.accent);

/** The visible part of an Android adaptive icon, so that every app icon has the same proportions. */
const APP_ICON_SIZE = 72;
const APP_ICON_CIRCLE_RADIUS = 29;

export function buildMarkShapes(
  pinColor: string,
  checkColor: string,
  outline?: Shape['stroke'],
): Shape[] {
  return [
    { pathData: MARK_PIN_PATH, fillColor: pinColor, stroke: outline },
    { pathData: MARK_CHECK_PATH, stroke: { color: checkColor, width: MARK_CHECK_STROKE_WIDTH } },
  ];
}

export function buildSquareDrawing(size: number, markHeight: number, shapes: Shape[]): Drawing {
  return { width: size, height: size, markHeight, shapes };
}

export const APP_ICON_FOREGROUND: Shape[] = [
  {
    pathData: buildCirclePath(APP_ICON_CIRCLE_RADIUS),
    fillColor: createPalette('dark', DEFAULT_SETTINGS.accent).primary,
    fillAlpha: 0.3,
  },
  ...buildMarkShapes(ICON_PALETTE.onPrimary, ICON_PALETTE.primary),
];

export function buildAppIcon(cornerRadius: number): Drawing {
  return buildSquareDrawing(APP_ICON_SIZE, MARK_HEIGHT, [
    { pathData: buildSquarePath(APP_ICON_SIZE, cornerRadius), fillColor: ICON_PALETTE.primary },
    ...APP_ICON_FOREGROUND,
  ]);
}

export function buildLaunchShapes(colorScheme: ColorScheme): Shape[] {
  const { primary, onPrimary } = createPalette(colorScheme, DEFAULT_SETTINGS.accent);
  return buildMarkShapes(primary, onPrimary);
}

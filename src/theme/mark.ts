// The Waylist mark, a map pin holding a check. Run `npm run build:images` after changing it.

export const MARK_WIDTH = 32;
export const MARK_HEIGHT = 43;

/** Fills the MARK_WIDTH × MARK_HEIGHT box, with its tip at the bottom centre. */
export const MARK_PIN_PATH =
  'M16 43 C8.5 32.5 0 26 0 16 A16 16 0 0 1 32 16 C32 26 23.5 32.5 16 43 Z';

/** A line through three points. Stroke it with round caps and joins. */
export const MARK_CHECK_PATH = 'M9.5 16.5 L14 21 L22.5 12';
export const MARK_CHECK_STROKE_WIDTH = 3.5;

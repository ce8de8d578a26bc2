import {
  MARK_CHECK_PATH,
  MARK_CHECK_STROKE_WIDTH,
  MARK_HEIGHT,
  MARK_PIN_PATH,
  MARK_WIDTH,
} from '../../src/theme/mark';

const CENTER_X = MARK_WIDTH / 2;
const CENTER_Y = MARK_HEIGHT / 2;
const QUARTER_TURN = Math.PI / 2;

type Point = [x: number, y: number];

function formatOffsetPoint([x, y]: Point, angle: number, distance: number): string {
  return [x + Math.cos(angle) * distance, y + Math.sin(angle) * distance]
    .map(coordinate => coordinate.toFixed(2))
    .join(' ');
}

/**
 * The pin with the check as a hole, for the even-odd fill rule. An Android vector cannot mask with
 * a stroke, so this traces the stroke's contour: along its upper edge, then back along the lower.
 */
export function buildCutoutPath(): string {
  const [start, corner, end] = Array.from(
    MARK_CHECK_PATH.matchAll(/([\d.]+) ([\d.]+)/g),
    ([, x, y]): Point => [Number(x), Number(y)],
  );
  const radius = MARK_CHECK_STROKE_WIDTH / 2;
  const startNormal = Math.atan2(corner[1] - start[1], corner[0] - start[0]) - QUARTER_TURN;
  const endNormal = Math.atan2(end[1] - corner[1], end[0] - corner[0]) - QUARTER_TURN;
  const miterLength = radius / Math.cos((startNormal - endNormal) / 2);
  const arcTo = `A${radius} ${radius} 0 0 1 `;
  return [
    MARK_PIN_PATH,
    `M${formatOffsetPoint(start, startNormal, radius)}`,
    `L${formatOffsetPoint(corner, (startNormal + endNormal) / 2, miterLength)}`,
    `L${formatOffsetPoint(end, endNormal, radius)}`,
    `${arcTo}${formatOffsetPoint(end, endNormal, -radius)}`,
    `L${formatOffsetPoint(corner, endNormal, -radius)}`,
    `${arcTo}${formatOffsetPoint(corner, startNormal, -radius)}`,
    `L${formatOffsetPoint(start, startNormal, -radius)}`,
    `${arcTo}${formatOffsetPoint(start, startNormal, radius)}`,
    'Z',
  ].join(' ');
}

/** A circle centred on the mark. */
export function buildCirclePath(radius: number): string {
  const arcTo = `a${radius} ${radius} 0 0 1`;
  return `M${CENTER_X - radius} ${CENTER_Y} ${arcTo} ${2 * radius} 0 ${arcTo} ${-2 * radius} 0 Z`;
}

/** A square centred on the mark. */
export function buildSquarePath(size: number, cornerRadius: number): string {
  const edgeLength = size - 2 * cornerRadius;
  const arcTo = `a${cornerRadius} ${cornerRadius} 0 0 1`;
  return [
    `M${CENTER_X - edgeLength / 2} ${CENTER_Y - size / 2}`,
    `h${edgeLength} ${arcTo} ${cornerRadius} ${cornerRadius}`,
    `v${edgeLength} ${arcTo} ${-cornerRadius} ${cornerRadius}`,
    `h${-edgeLength} ${arcTo} ${-cornerRadius} ${-cornerRadius}`,
    `v${-edgeLength} ${arcTo} ${cornerRadius} ${-cornerRadius}`,
    'Z',
  ].join(' ');
}

import { Resvg } from '@resvg/resvg-js';
import { PNG } from 'pngjs';
import { MARK_HEIGHT, MARK_WIDTH } from '../../src/theme/mark';
import { formatElement } from './xml';

const PNG_COLOR_TYPE_RGB = 2;

/** A path in the coordinates of the mark. Strokes have round caps and joins. */
export interface Shape {
  pathData: string;
  fillColor?: string;
  fillAlpha?: number;
  stroke?: { color: string; width: number };
}

/** A canvas, measured in dp, with the mark's box scaled to `markHeight` and centred on it. */
export interface Drawing {
  width: number;
  height: number;
  markHeight: number;
  shapes: Shape[];
}

function getTransform({ width, height, markHeight }: Drawing): Record<'x' | 'y' | 'scale', string> {
  const scale = markHeight / MARK_HEIGHT;
  return {
    x: ((width - MARK_WIDTH * scale) / 2).toFixed(4),
    y: ((height - markHeight) / 2).toFixed(4),
    scale: scale.toFixed(4),
  };
}

export function formatSvg(drawing: Drawing): string {
  const { width, height, shapes } = drawing;
  const { x, y, scale } = getTransform(drawing);
  const paths = shapes.map(({ pathData, fillColor, fillAlpha, stroke }) =>
    formatElement('path', {
      d: pathData,
      fill: fillColor ?? 'none',
      'fill-opacity': fillAlpha,
      'fill-rule': 'evenodd',
      ...(stroke && {
        stroke: stroke.color,
        'stroke-width': stroke.width,
        'stroke-linecap': 'round',
        'stroke-linejoin': 'round',
      }),
    }),
  );
  return formatElement(
    'svg',
    { xmlns: 'http://www.w3.org/2000/svg', width, height, viewBox: `0 0 ${width} ${height}` },
    [formatElement('g', { transform: `translate(${x} ${y}) scale(${scale})` }, paths)],
  );
}

export function formatVectorDrawable(drawing: Drawing): string {
  const { width, height, shapes } = drawing;
  const { x, y, scale } = getTransform(drawing);
  const paths = shapes.map(({ pathData, fillColor, fillAlpha, stroke }) =>
    formatElement('path', {
      'android:pathData': pathData,
      'android:fillColor': fillColor,
      'android:fillAlpha': fillAlpha,
      'android:fillType': 'evenOdd',
      ...(stroke && {
        'android:strokeColor': stroke.color,
        'android:strokeWidth': stroke.width,
        'android:strokeLineCap': 'round',
        'android:strokeLineJoin': 'round',
      }),
    }),
  );
  const groupAttributes = {
    'android:scaleX': scale,
    'android:scaleY': scale,
    'android:translateX': x,
    'android:translateY': y,
  };
  const vectorAttributes = {
    'xmlns:android': 'http://schemas.android.com/apk/res/android',
    'android:width': `${width}dp`,
    'android:height': `${height}dp`,
    'android:viewportWidth': width,
    'android:viewportHeight': height,
  };
  return formatElement('vector', vectorAttributes, [
    formatElement('group', groupAttributes, paths),
  ]);
}

export function renderPng(drawing: Drawing, widthPx: number): Buffer {
  const renderer = new Resvg(formatSvg(drawing), {
    fitTo: { mode: 'width', value: widthPx },
    font: { loadSystemFonts: false },
  });
  return renderer.render().asPng();
}

export function removeAlphaChannel(png: Buffer): Buffer {
  return PNG.sync.write(PNG.sync.read(png), { colorType: PNG_COLOR_TYPE_RGB });
}

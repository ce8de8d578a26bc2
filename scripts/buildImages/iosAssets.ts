import { writeProjectFile } from '../writeProjectFile';
import { buildAppIcon, buildLaunchShapes, buildSquareDrawing, COLOR_SCHEMES } from './artwork';
import { removeAlphaChannel, renderPng } from './drawing';

const APP_ICON_DIRECTORY = 'ios/Waylist/Images.xcassets/AppIcon.appiconset';
const LAUNCH_MARK_DIRECTORY = 'ios/Waylist/Images.xcassets/LaunchMark.imageset';
const LAUNCH_MARK_SIZE = 96;

const APP_ICON_SLOTS = [
  { idiom: 'iphone', scale: 2, sizes: [20, 29, 40, 60] },
  { idiom: 'iphone', scale: 3, sizes: [20, 29, 40, 60] },
  { idiom: 'ipad', scale: 1, sizes: [20, 29, 40] },
  { idiom: 'ipad', scale: 2, sizes: [20, 29, 40, 76, 83.5] },
  { idiom: 'ios-marketing', scale: 1, sizes: [1024] },
];

function writeContentsFile(directory: string, images: object[]): void {
  const contents = { images, info: { author: 'xcode', version: 1 } };
  writeProjectFile(`${directory}/Contents.json`, `${JSON.stringify(contents, null, 2)}\n`);
}

export function writeIosAppIcon(): void {
  // iOS rounds the corners itself, and the App Store rejects an icon with an alpha channel.
  const drawing = buildAppIcon(0);
  const images = [];
  for (const { idiom, scale, sizes } of APP_ICON_SLOTS) {
    for (const size of sizes) {
      const filename = `${idiom}-${size}@${scale}x.png`;
      const png = removeAlphaChannel(renderPng(drawing, size * scale));
      writeProjectFile(`${APP_ICON_DIRECTORY}/${filename}`, png);
      images.push({ filename, idiom, scale: `${scale}x`, size: `${size}x${size}` });
    }
  }
  writeContentsFile(APP_ICON_DIRECTORY, images);
}

export function writeIosLaunchMark(): void {
  const images = [];
  for (const colorScheme of COLOR_SCHEMES) {
    const shapes = buildLaunchShapes(colorScheme);
    const drawing = buildSquareDrawing(LAUNCH_MARK_SIZE, LAUNCH_MARK_SIZE, shapes);
    const appearances =
      colorScheme === 'dark' ? [{ appearance: 'luminosity', value: 'dark' }] : undefined;
    for (const scale of [1, 2, 3]) {
      const filename = `${colorScheme}@${scale}x.png`;
      const png = renderPng(drawing, LAUNCH_MARK_SIZE * scale);
      writeProjectFile(`${LAUNCH_MARK_DIRECTORY}/${filename}`, png);
      images.push({ appearances, filename, idiom: 'universal', scale: `${scale}x` });
    }
  }
  writeContentsFile(LAUNCH_MARK_DIRECTORY, images);
}

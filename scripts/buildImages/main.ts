import { writeProjectFile } from '../writeProjectFile';
import { writeAndroidResources } from './androidResources';
import { buildAppIcon } from './artwork';
import { formatSvg } from './drawing';
import { writeIosAppIcon, writeIosLaunchMark } from './iosAssets';
import { writeMapPins } from './mapPins';

const FAVICON_CORNER_RADIUS = 16;

writeAndroidResources();
writeIosAppIcon();
writeIosLaunchMark();
writeMapPins();
writeProjectFile(
  'assets/images/favicon.svg',
  `${formatSvg(buildAppIcon(FAVICON_CORNER_RADIUS))}\n`,
);

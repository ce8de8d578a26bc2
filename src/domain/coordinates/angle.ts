const NUMBER = '\\d{1,3}(?:[.,]\\d+)?';
const ANGLE = new RegExp(
  `^([NSEW]?) ?([+-]?)(${NUMBER})` +
    `(?:(?: ?° ?|[ :])(${NUMBER})(?:(?: ?' ?|[ :])(${NUMBER})(?: ?")?| ?')?| ?°)?` +
    ' ?([NSEW]?)$',
);

export interface Angle {
  /** Negative for south and west. Infinity if minutes or seconds are out of range. */
  degrees: number;
  /** Known only from a hemisphere letter. */
  axis: 'latitude' | 'longitude' | null;
  /** Whether it has decimals or minutes. */
  hasFraction: boolean;
}

function getAxis(hemisphere: string): Angle['axis'] {
  if (hemisphere === '') {
    return null;
  }
  return 'NS'.includes(hemisphere) ? 'latitude' : 'longitude';
}

function sumDegrees(parts: string[]): number {
  const [degrees, minutes = 0, seconds = 0] = parts.map(part => Number(part.replace(',', '.')));
  // Some apps round 59.96 seconds up to 60.0 without carrying.
  return minutes < 60 && seconds <= 60 ? degrees + minutes / 60 + seconds / 3600 : Infinity;
}

/** Parses one upper-case coordinate, such as `-0.1276`, `N 51° 30.44` or `0°7'39"W`. */
export function parseAngle(text: string): Angle | null {
  const match = ANGLE.exec(text);
  if (!match) {
    return null;
  }
  const [, prefix, sign, degrees, minutes, seconds, suffix] = match;
  const hemisphere = prefix + suffix;
  const parts = [degrees, minutes, seconds].filter(part => part !== undefined);

  const hasConflictingSigns = (sign + hemisphere).length > 1;
  const hasInnerDecimals = parts.slice(0, -1).some(part => /[.,]/.test(part));
  const isBareNumberList = parts.length > 1 && hemisphere === '' && !text.includes('°');
  if (hasConflictingSigns || hasInnerDecimals || isBareNumberList) {
    return null;
  }
  return {
    degrees: (/[-SW]/.test(sign + hemisphere) ? -1 : 1) * sumDegrees(parts),
    axis: getAxis(hemisphere),
    hasFraction: parts.length > 1 || /[.,]/.test(degrees),
  };
}

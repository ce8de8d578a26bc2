/** "2,000" */
export function formatNumber(value: number): string {
  return value.toLocaleString('en-GB');
}

/** "1 task" or "3 tasks" */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** "350 m", "1.2 km" or "48 km" */
export function formatDistance(distanceM: number): string {
  const roundedM = Math.round(distanceM / 10) * 10;
  if (roundedM < 1000) {
    return `${roundedM} m`;
  }
  const stepM = roundedM < 10_000 ? 100 : 1000;
  return `${formatNumber((Math.round(distanceM / stepM) * stepM) / 1000)} km`;
}

import { formatDistance } from './numberFormat';

test.each([
  [347, '350 m'],
  [996, '1 km'],
  [1240, '1.2 km'],
  [48_400, '48 km'],
  [8_616_000, '8,616 km'],
])('a distance of %d m reads %s', (distanceM, expectedLabel) => {
  expect(formatDistance(distanceM)).toBe(expectedLabel);
});

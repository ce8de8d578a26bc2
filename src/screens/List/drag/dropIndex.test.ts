import fc from 'fast-check';
import { findDropIndex } from './dropIndex';

function findIndexIn(heights: number[], gapIndex: number, rowY: number) {
  const getLayout = (index: number) => ({
    y: heights.slice(0, index).reduce((sum, height) => sum + height, 0),
    height: heights[index],
  });
  return findDropIndex(getLayout, heights.length, gapIndex, rowY);
}

test.each([
  [-500, 0],
  [49, 0],
  [51, 1],
  [139, 1],
  [141, 2],
  [900, 2],
])('a row of 50 between rows of 100 and 80, at y %i, drops at index %i', (rowY, expectedIndex) => {
  expect(findIndexIn([100, 50, 80], 1, rowY)).toBe(expectedIndex);
});

test('the index is stable once the gap has moved to it', () => {
  const heightsArbitrary = fc.array(fc.integer({ min: 48, max: 300 }), { minLength: 1 });
  const property = fc.property(heightsArbitrary, fc.nat(), fc.nat(2000), (heights, seed, rowY) => {
    const gapIndex = seed % heights.length;
    const dropIndex = findIndexIn(heights, gapIndex, rowY);
    const movedHeights = heights.filter((_, index) => index !== gapIndex);
    movedHeights.splice(dropIndex, 0, heights[gapIndex]);

    expect(findIndexIn(movedHeights, dropIndex, rowY)).toBe(dropIndex);
  });

  fc.assert(property, { seed: 1 });
});

import { DEFAULT_RADIUS_M, MAX_RADIUS_M, MIN_RADIUS_M } from '../../domain/locationTask';
import { getNearestStepIndex, RADIUS_STEPS_M } from './radiusSteps';

test('spans the allowed radii', () => {
  expect([RADIUS_STEPS_M[0], RADIUS_STEPS_M.at(-1)]).toEqual([MIN_RADIUS_M, MAX_RADIUS_M]);
});

test('includes the default radius', () => {
  expect(RADIUS_STEPS_M).toContain(DEFAULT_RADIUS_M);
});

test('gives radii up to 500 m most of the slider', () => {
  expect(getNearestStepIndex(500) / (RADIUS_STEPS_M.length - 1)).toBeGreaterThan(0.6);
});

test('maps a radius between two steps to the nearer one', () => {
  expect(RADIUS_STEPS_M[getNearestStepIndex(333)]).toBe(350);
});

/** Round values on a nearly logarithmic scale, so that small radii take most of the slider. */
export const RADIUS_STEPS_M = [
  50, 60, 70, 80, 90, 100, 125, 150, 175, 200, 250, 300, 350, 400, 450, 500, 600, 700, 800, 1000,
  1250, 1500, 1750, 2000,
];

/** A restored backup can hold a radius between two steps. */
export function getNearestStepIndex(radiusM: number): number {
  const differences = RADIUS_STEPS_M.map(stepM => Math.abs(stepM - radiusM));
  return differences.indexOf(Math.min(...differences));
}

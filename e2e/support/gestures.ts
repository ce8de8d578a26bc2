import type { Locator } from '@playwright/test';

const LONG_PRESS_MS = 800;
const MOVE_STEP_COUNT = 15;

export interface Offset {
  x?: number;
  y?: number;
}

async function dragMouse(
  locator: Locator,
  { x = 0, y = 0 }: Offset,
  holdMs: number,
): Promise<void> {
  const page = locator.page();
  await locator.hover();
  const box = (await locator.boundingBox())!;
  await page.mouse.down();
  await page.waitForTimeout(holdMs);
  await page.mouse.move(box.x + box.width / 2 + x, box.y + box.height / 2 + y, {
    steps: MOVE_STEP_COUNT,
  });
}

/** Drags from the centre of `locator` by `offset`, and keeps the button down. */
export function startSwipe(locator: Locator, offset: Offset): Promise<void> {
  return dragMouse(locator, offset, 0);
}

/** As `startSwipe`, after a long press. */
export function startLongPressDrag(locator: Locator, offset: Offset): Promise<void> {
  return dragMouse(locator, offset, LONG_PRESS_MS);
}

/** `position` is relative to the top left of `locator`. The default is its centre. */
export async function longPress(locator: Locator, position?: Required<Offset>): Promise<void> {
  const page = locator.page();
  await locator.hover({ position });
  await page.mouse.down();
  await page.waitForTimeout(LONG_PRESS_MS);
  await page.mouse.up();
}

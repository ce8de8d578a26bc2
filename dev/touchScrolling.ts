/** Shorter than the long press that starts a drag. */
const HOLD_DELAY_MS = 250;

/** A browser cancels a drag once the touch scrolls, so a touch that is held first must not scroll. */
export function preventScrollingAfterHold(): void {
  let touchStartMs = 0;
  let firstMoveMs: number | null = null;

  document.addEventListener('touchstart', event => {
    touchStartMs = event.timeStamp;
    firstMoveMs = null;
  });
  document.addEventListener(
    'touchmove',
    event => {
      firstMoveMs ??= event.timeStamp;
      if (event.cancelable && firstMoveMs - touchStartMs >= HOLD_DELAY_MS) {
        event.preventDefault();
      }
    },
    { passive: false },
  );
}

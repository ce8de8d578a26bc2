/**
 * Runs in the page. Resolves when no element has `data-busy` and the document has stopped changing.
 * An endless animation, such as a progress bar, delays it by `timeoutMs` at most.
 */
export async function waitForStableDocument(body: HTMLElement): Promise<void> {
  const stableFrameCount = 8;
  const timeoutMs = 1000;

  let deadlineMs = performance.now() + timeoutMs;
  let unchangedFrameCount = 0;
  const observer = new MutationObserver(() => (unchangedFrameCount = 0));
  observer.observe(body, { subtree: true, childList: true, attributes: true, characterData: true });

  while (unchangedFrameCount < stableFrameCount && performance.now() < deadlineMs) {
    await new Promise(requestAnimationFrame);
    unchangedFrameCount++;
    if (body.querySelector('[data-busy]') || document.fonts.status === 'loading') {
      unchangedFrameCount = 0;
      deadlineMs = performance.now() + timeoutMs;
    }
  }
  observer.disconnect();
}

import type { Page } from '@playwright/test';

const TIMING = { stableFrameCount: 8, timeoutMs: 2000 };

/** Waits until the document stops changing. A screen that never does, such as one with a progress bar, counts as stable after a timeout. */
export async function waitForStableScreen(page: Page): Promise<void> {
  await page.evaluate(async ({ stableFrameCount, timeoutMs }) => {
    const deadline = performance.now() + timeoutMs;
    let frameCount = 0;
    const observer = new MutationObserver(() => (frameCount = 0));
    observer.observe(document.body, { subtree: true, childList: true, attributes: true, characterData: true });
    await document.fonts.ready;
    while (frameCount++ < stableFrameCount && performance.now() < deadline) await new Promise(requestAnimationFrame);
    observer.disconnect();
  }, TIMING);
}

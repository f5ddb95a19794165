/**
 * Lets waiting events and renders run. In React Native a timer waits for the next frame, and on Android it does not
 * fire in the background. An idle callback has neither delay, but Node does not have it.
 */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => {
    if (typeof requestIdleCallback === 'undefined') setTimeout(resolve, 0);
    // Without `timeout`, a busy browser can postpone the callback indefinitely.
    else requestIdleCallback(() => resolve(), { timeout: 1 });
  });
}

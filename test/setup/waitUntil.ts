import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 20;

/** Polls until `condition` returns true. For tests without React, where the testing library's `waitFor` is absent. */
export async function waitUntil(condition: () => boolean | Promise<boolean>, timeoutMs = 30_000): Promise<void> {
  const deadline = Date.now() + timeoutMs;
  while (!(await condition())) {
    if (Date.now() > deadline) throw new Error(`condition was still false after ${timeoutMs} ms: ${condition}`);
    await setTimeout(POLL_INTERVAL_MS);
  }
}

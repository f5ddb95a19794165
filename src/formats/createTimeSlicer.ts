import { yieldToEventLoop } from '../engines/yieldToEventLoop';
import { throwIfAborted } from '../errors/throwIfAborted';

const SLICE_DURATION_MS = 16;

/**
 * Returns a function to await between small steps of a long job. It lets the event loop run once per time slice,
 * and throws once `signal` is aborted.
 */
export function createTimeSlicer(signal?: AbortSignal): () => Promise<void> {
  let sliceStart = performance.now();
  return async () => {
    if (performance.now() - sliceStart >= SLICE_DURATION_MS) {
      await yieldToEventLoop();
      sliceStart = performance.now();
    }
    throwIfAborted(signal);
  };
}

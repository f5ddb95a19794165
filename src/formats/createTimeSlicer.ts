import { DriverError } from '../../modules/database-driver/src';
import { yieldToEventLoop } from '../engines/yieldToEventLoop';

const SLICE_DURATION_MS = 16;

export function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) {
    throw new DriverError({ code: 'cancelled', message: 'signal was aborted' });
  }
}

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

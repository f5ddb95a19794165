import { DriverError } from '../../modules/database-driver/src';

/** Runs `operation`, and calls `onAbort` if `signal` is or becomes aborted before it settles. */
export async function runWithAbortListener<Result>(
  signal: AbortSignal | undefined,
  onAbort: () => void,
  operation: () => Promise<Result>,
): Promise<Result> {
  if (signal?.aborted) onAbort();
  signal?.addEventListener('abort', onAbort);
  try {
    return await operation();
  } finally {
    signal?.removeEventListener('abort', onAbort);
  }
}

/** Stops waiting for `promise`, with a `cancelled` error, as soon as `signal` aborts. */
export function waitUnlessAborted<Result>(promise: Promise<Result>, signal: AbortSignal): Promise<Result> {
  return new Promise((resolve, reject) => {
    const onAbort = (): void => reject(new DriverError({ code: 'cancelled', message: 'cancelled before it was sent' }));
    runWithAbortListener(signal, onAbort, () => promise).then(resolve, reject);
  });
}

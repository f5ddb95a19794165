import { DriverError } from '../../modules/database-driver/src';

export function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) {
    throw new DriverError({ code: 'cancelled', message: 'signal was aborted' });
  }
}

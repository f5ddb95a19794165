import type { ReadableStore } from '../../../src/storage/ReadableStore';
import { waitUntil } from '../waitUntil';

/** Waits until a database session or a shell has `status`. */
export function waitForStatus<State extends { status: string }>(
  { state }: { state: ReadableStore<State> },
  status: State['status'],
  timeoutMs?: number,
): Promise<void> {
  return waitUntil(() => state.getState().status === status, timeoutMs);
}

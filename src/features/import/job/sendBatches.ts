import { yieldToEventLoop } from '../../../engines/yieldToEventLoop';
import type { Batch } from './buildBatches';

/** Passes each batch to `sendBatch`, and builds the next one while it is in flight. */
export async function sendBatches(
  batches: AsyncGenerator<Batch, void>,
  sendBatch: (batch: Batch) => Promise<void>,
): Promise<void> {
  // Serializing a batch is the import's longest step, so building never shares a task with it.
  async function buildNextBatch(): Promise<IteratorResult<Batch, void>> {
    await yieldToEventLoop();
    return batches.next().finally(yieldToEventLoop);
  }

  try {
    let next = await buildNextBatch();
    while (!next.done) {
      const [sending, building] = await Promise.allSettled([sendBatch(next.value), buildNextBatch()]);
      if (sending.status === 'rejected') throw sending.reason;
      if (building.status === 'rejected') throw building.reason;
      next = building.value;
    }
  } finally {
    await batches.return();
  }
}

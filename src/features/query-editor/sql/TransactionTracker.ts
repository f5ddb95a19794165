import type { ClassifiedStatement } from '../../../engines/sql/syntax/classifyStatement';
import type { TransactionState } from '../../../sessions/SessionConnection';
import type { ReadableStore } from '../../../storage/ReadableStore';

const SAVEPOINT_PATTERN = /^(?:SAVEPOINT|RELEASE)/i;

/** One transaction. `isOpen` stays false once it has ended, also while a later one is open. */
export interface TrackedTransaction {
  isOpen: boolean;
}

/** Tells the transactions of a connection apart, which its status alone does not. */
export class TransactionTracker {
  private readonly state: ReadableStore<TransactionState>;
  private lastTransaction: TrackedTransaction | null = null;

  constructor(state: ReadableStore<TransactionState>) {
    this.state = state;
  }

  findOpenTransaction(): TrackedTransaction | null {
    if (this.state.getState().status === 'idle') return null;
    if (this.lastTransaction?.isOpen) return this.lastTransaction;
    const transaction = { isOpen: true };
    const unsubscribe = this.state.subscribe(({ status }) => {
      if (status !== 'idle') return;
      transaction.isOpen = false;
      unsubscribe();
    });
    this.lastTransaction = transaction;
    return transaction;
  }

  /**
   * COMMIT AND CHAIN, ROLLBACK TO and MySQL's second BEGIN leave the status open, although the earlier changes may no
   * longer be pending. What follows them counts as another transaction.
   */
  recordSuccess({ kind, sql }: ClassifiedStatement): void {
    if (this.lastTransaction && kind === 'transactionControl' && !SAVEPOINT_PATTERN.test(sql)) {
      this.lastTransaction.isOpen = false;
    }
  }
}

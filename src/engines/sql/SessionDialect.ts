import type { SqlExecutor } from './SqlExecutor';
import type { ClassifiedStatement } from './syntax/classifyStatement';

/** How a session sends batches, and the statements that it adds to them. */
export interface SessionDialect {
  /** Runs once on each connection, in the same round trip as its first batch. */
  setupSql: string[];
  /** Follows `setupSql` on a read-only profile. */
  readOnlySetupSql: string[];
  /** Surrounds each statement of a read-only profile, so that the engine itself refuses a write. */
  readOnlyGuard: { beforeSql: string[]; afterSql: string[] };
  /** Returns what must precede the statement `sql` for the engine to print its values exactly. */
  getExactOutputSql?(sql: string): string[];
  /** True where a batch travels as one text, in which the engine cannot reject a second statement in one `sql`. */
  joinsBatches: boolean;
  /** Present where a table can lack transactions. True when a rollback would undo every change in `statements`. */
  canBatchChanges?: (executor: SqlExecutor, statements: ClassifiedStatement[]) => Promise<boolean>;
}

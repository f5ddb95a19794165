import { DriverError, type QueryOutcome } from '../../../../modules/database-driver/src';
import type { SqlDialect } from '../../../engines/sql/SqlDialect';
import { runStatement, type SqlExecutor } from '../../../engines/sql/SqlExecutor';
import type { ClassifiedStatement } from '../../../engines/sql/syntax/classifyStatement';
import { AppError } from '../../../errors/AppError';
import { throwIfAborted } from '../../../errors/throwIfAborted';
import type { SessionConnection } from '../../../sessions/SessionConnection';
import type { LookupRouter } from './LookupRouter';
import { queryInScope, type Scope } from './queryInScope';
import { queryWithLimits, type StatementRequest } from './queryWithLimits';

const BEGIN_PATTERN = /^(?:BEGIN|START)/i;
/** PostgreSQL's SQLSTATE and MySQL's error number for a write in a read-only transaction. */
const READ_ONLY_TRANSACTION_CODES = ['25006', '1792'];

/** Ensures that nothing is committed on a production database without the user's decision. */
export class ProductionGuard {
  private readonly editor: SessionConnection;
  private readonly dialect: SqlDialect;

  constructor(editor: SessionConnection, dialect: SqlDialect) {
    this.editor = editor;
    this.dialect = dialect;
  }

  /** Clears `canRollBack` where only the server knows that ROLLBACK cannot undo the statement. */
  async markIrreversible(
    statements: ClassifiedStatement[],
    router: LookupRouter,
    signal?: AbortSignal,
  ): Promise<ClassifiedStatement[]> {
    // A failed transaction refuses every lookup.
    if (this.editor.transaction.getState().status === 'failed') return statements;
    const executor = router.selectExecutor(this.editor, signal);
    const { syntax } = this.dialect;
    const matches = new Set(await syntax.findIrreversibleStatements?.(executor, router.prependLastUse(statements)));
    return statements.map((statement) => (matches.has(statement) ? { ...statement, canRollBack: false } : statement));
  }

  async sendStatement(executor: SqlExecutor, request: StatementRequest): Promise<QueryOutcome> {
    const { sql, kind, canRollBack, isQuery } = request.statement;
    if (this.isInTransaction) {
      // MySQL would commit the changes that are waiting for the user's decision.
      if (kind === 'transactionControl' && BEGIN_PATTERN.test(sql)) {
        throw new AppError('transactionAlreadyOpen', 'BEGIN was not sent because a transaction is open');
      }
    } else if (request.isWrite && canRollBack) {
      return this.sendInNewTransaction(executor, request);
    } else if (!request.isWrite && isQuery) {
      return this.sendReadOnly(executor, request);
    }
    return queryWithLimits(executor, request);
  }

  /** True when `error` is the server stopping a write that `sendReadOnly` did not allow. */
  isHiddenWrite({ isQuery }: ClassifiedStatement, error: unknown): boolean {
    return isQuery && error instanceof DriverError && READ_ONLY_TRANSACTION_CODES.includes(error.engineCode ?? '');
  }

  private get isInTransaction(): boolean {
    return this.editor.transaction.getState().status !== 'idle';
  }

  /** Leaves the transaction open only if the write succeeded. */
  private async sendInNewTransaction(executor: SqlExecutor, request: StatementRequest): Promise<QueryOutcome> {
    let hasWritten = false;
    try {
      await runStatement(executor, { sql: this.dialect.edit.beginSql });
      throwIfAborted(request.signal);
      const outcome = await queryWithLimits(executor, request);
      hasWritten = outcome.errors.length === 0;
      return outcome;
    } finally {
      // If this fails, the transaction banner still offers Rollback, and the statement's error matters more.
      if (!hasWritten && this.isInTransaction) await Promise.allSettled([executor.query([{ sql: 'ROLLBACK' }])]);
    }
  }

  /** A view or an operator can call a function that writes, which the text of the query does not reveal. */
  private sendReadOnly(executor: SqlExecutor, request: StatementRequest): Promise<QueryOutcome> {
    const { beforeSql } = this.dialect.session.readOnlyGuard;
    // Unlike ROLLBACK, COMMIT keeps a setting that the query changed, as autocommit does.
    const afterSql = beforeSql.length > 0 ? ['COMMIT'] : [];
    const scope: Scope = { beforeSql, afterSql, outerStatus: 'idle' };
    return queryWithLimits({ query: (batch, options) => queryInScope(executor, batch, scope, options) }, request);
  }
}

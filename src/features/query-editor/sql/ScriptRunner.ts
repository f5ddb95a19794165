import type { QueryOutcome, StatementError, StatementResult } from '../../../../modules/database-driver/src';
import { getSqlDialect } from '../../../engines/getSqlDialect';
import type { SqlDialect } from '../../../engines/sql/SqlDialect';
import type { SqlExecutor } from '../../../engines/sql/SqlExecutor';
import { type ClassifiedStatement, classifyStatement } from '../../../engines/sql/syntax/classifyStatement';
import { AppError } from '../../../errors/AppError';
import { hasErrorCode } from '../../../errors/hasErrorCode';
import { isReplyLost } from '../../../errors/isReplyLost';
import { throwIfAborted } from '../../../errors/throwIfAborted';
import type { DatabaseSession } from '../../../sessions/DatabaseSession';
import type { ExclusiveConnection } from '../../../sessions/SessionConnection';
import type { RunContext, RunFailure, RunOutcome, RunTask } from '../run/Run';
import { createStatementFailure } from './createStatementFailure';
import { findChangeBatch } from './findChangeBatch';
import { findRisks, type Risk } from './findRisks';
import { LookupRouter } from './LookupRouter';
import { ProductionGuard } from './ProductionGuard';
import { queryWithLimits, type StatementRequest } from './queryWithLimits';
import { createUnterminatedFailure, readScript } from './readScript';
import { readsDiagnostics } from './readsDiagnostics';
import { ResultBudget } from './ResultBudget';
import { getHistoryRowCount, type ScriptResult, type SqlOutput } from './SqlOutput';
import { type TrackedTransaction, TransactionTracker } from './TransactionTracker';
import { WriteDetector } from './WriteDetector';

const COMMIT_PATTERN = /^(?:COMMIT|END)/i;

interface PrepareOptions {
  signal?: AbortSignal;
  confirmRisks(risks: Risk[]): Promise<boolean>;
  /** Called after a run that may have changed what other connections see. */
  onDatabaseChanged?(): void;
}

/** Runs scripts on a session's editor connection, in order and up to the first error, as the engine's own client does. */
export class ScriptRunner {
  private readonly session: DatabaseSession;
  private readonly dialect: SqlDialect;
  private readonly productionGuard: ProductionGuard | null;
  private readonly writeDetector: WriteDetector;
  private readonly transactionTracker: TransactionTracker;
  private lookupRouter: LookupRouter;
  /** The connection on which the user last ran SET or USE. */
  private configuredConnectionId: number | null = null;
  /** Whether the last statement had a row limit. */
  private hadRowLimit = true;

  constructor(session: DatabaseSession) {
    this.session = session;
    this.dialect = getSqlDialect(session.profile.engine);
    const needsGuard = session.profile.environment === 'production' && !session.isReadOnly;
    this.productionGuard = needsGuard ? new ProductionGuard(session.editor, this.dialect) : null;
    this.transactionTracker = new TransactionTracker(session.editor.transaction);
    this.writeDetector = new WriteDetector(this.dialect);
    this.lookupRouter = new LookupRouter(session, this.dialect.syntax);
  }

  /** Checks the whole script before any part of it is sent. Resolves to null when the user declines its risks. */
  async prepareRun(text: string, options: PrepareOptions): Promise<RunTask<SqlOutput> | null> {
    const { signal, confirmRisks, onDatabaseChanged } = options;
    const script = await readScript(this.session, text, signal);
    if (script.unterminated) {
      const failure = createUnterminatedFailure(text, script.unterminated);
      return async () => ({ failure });
    }
    if (script.statements.length === 0) throw new AppError('noStatement', 'text has only whitespace and comments');
    this.session.assertStatementsAllowed(script.statements);

    const classifiedStatements = script.statements.map((statement) => ({
      ...statement,
      ...classifyStatement(statement.sql, this.dialect.syntax, statement.lexer),
    }));
    const statements =
      (await this.productionGuard?.markIrreversible(classifiedStatements, this.lookupRouter, signal)) ??
      classifiedStatements;
    const risks = findRisks(statements, this.productionGuard !== null);
    if (risks.length > 0 && !(await confirmRisks(risks))) return null;
    return (context) => this.runScript(statements, context, onDatabaseChanged);
  }

  private async runScript(
    statements: ClassifiedStatement[],
    context: RunContext,
    onDatabaseChanged?: () => void,
  ): Promise<RunOutcome<SqlOutput>> {
    const { editor, isReadOnly } = this.session;
    const results: ScriptResult[] = [];
    const budget = new ResultBudget();
    let mayHaveWritten = false;
    const failure = await editor.runExclusive(async (connection) => {
      this.assertSettingsIntact(connection);
      const canBatch = await this.checkCanBatch(connection, statements, context.signal);
      let completedCount = 0;
      for (const [index, statement] of statements.entries()) {
        if (index < completedCount) continue;
        const transaction = this.transactionTracker.findOpenTransaction();
        const request = { statement, isWrite: false, hasRowLimit: true, signal: context.signal };
        try {
          const lookupExecutor = this.lookupRouter.selectExecutor(connection, context.signal);
          if (!isReadOnly) request.isWrite = await this.writeDetector.checkIsWrite(lookupExecutor, statement);
          mayHaveWritten ||= request.isWrite || statement.kind !== 'read';
          request.hasRowLimit = !request.isWrite && (this.hadRowLimit || !readsDiagnostics(statement.sql));
          this.hadRowLimit = request.hasRowLimit;
          // Outside a transaction, a lost reply would leave every statement of a batch in doubt.
          const batch = (canBatch && transaction && findChangeBatch(statements, index)) || [statement];
          context.reportProgress({
            statementNumber: index + 1,
            lastStatementNumber: index + batch.length,
            statementCount: statements.length,
          });
          const outcome = await this.runBatch(connection, request, batch, budget);
          results.push(...outcome.results);
          completedCount += outcome.error?.statementIndex ?? batch.length;
          if (outcome.error) throw outcome.error;
        } catch (error) {
          const consequence = this.findConsequence(request, error, transaction);
          return { ...createStatementFailure(statements[completedCount] ?? statement, error), consequence };
        }
      }
      return undefined;
    }, context.signal);

    // Other connections see nothing of an open transaction, and a reload could wait on its locks.
    if (mayHaveWritten && !this.transactionTracker.findOpenTransaction()) onDatabaseChanged?.();

    return { output: results.length > 0 ? { results } : undefined, failure, rowCount: getHistoryRowCount(results) };
  }

  /** After a reconnect, a statement written for `USE archive` would otherwise run in the profile's database. */
  private assertSettingsIntact({ connectionId }: ExclusiveConnection): void {
    if (this.configuredConnectionId === null || this.configuredConnectionId === connectionId) return;
    this.configuredConnectionId = null;
    this.lookupRouter = new LookupRouter(this.session, this.dialect.syntax);
    throw new AppError('sessionSettingsLost', `connection ${connectionId} replaced one with session settings`);
  }

  /** Costs a lookup only when the script has a batch and a transaction to run it in. */
  private async checkCanBatch(
    editor: SqlExecutor,
    statements: ClassifiedStatement[],
    signal: AbortSignal,
  ): Promise<boolean> {
    const isInTransaction = this.transactionTracker.findOpenTransaction() !== null;
    const mayBegin = this.productionGuard !== null || statements.some(({ kind }) => kind === 'transactionControl');
    if (!isInTransaction && !mayBegin) return false;
    if (!statements.some((_, index) => findChangeBatch(statements, index))) return false;
    const { canBatchChanges } = this.dialect.session;
    if (!canBatchChanges) return true;
    if (this.lookupRouter.needsEditor) return false;
    const executor = this.lookupRouter.selectExecutor(editor, signal);
    return canBatchChanges(executor, this.lookupRouter.prependLastUse(statements));
  }

  /** `request` describes the first statement of `batch`. Any others are writes of the same kind. */
  private async runBatch(
    connection: ExclusiveConnection,
    request: StatementRequest,
    batch: ClassifiedStatement[],
    budget: ResultBudget,
  ): Promise<{ results: ScriptResult[]; error?: StatementError }> {
    const { statement, isWrite, signal } = request;
    const { kind } = statement;
    // The server ignores a cancel request that arrives between two statements.
    throwIfAborted(signal);
    const transaction = this.transactionTracker.findOpenTransaction();
    const startTime = performance.now();
    const outcome = await this.sendBatch(connection, request, batch);
    const durationMs = performance.now() - startTime;
    const [error] = outcome.errors;
    if (error?.statementIndex === 0) return { results: [], error };
    // MySQL answers a cancelled SLEEP() or BENCHMARK() with a row instead of an error.
    if (kind === 'read' && !isWrite) throwIfAborted(signal);

    if (kind === 'session') this.configuredConnectionId = connection.connectionId;
    this.transactionTracker.recordSuccess(statement);
    this.lookupRouter.recordSuccess(statement);
    const results = outcome.results.map((result) => ({
      ...result,
      ...budget.limitRows(result),
      statement: batch[result.statementIndex] ?? statement,
      batchSize: batch.length,
      durationMs,
      // The production guard opens a transaction around a write.
      transaction: transaction ?? (isWrite ? this.transactionTracker.findOpenTransaction() : null),
      transactionEvent: transaction ? findTransactionEvent(statement, result, outcome) : null,
    }));
    return { results, error };
  }

  private sendBatch(
    executor: SqlExecutor,
    request: StatementRequest,
    batch: ClassifiedStatement[],
  ): Promise<QueryOutcome> {
    if (batch.length > 1) return executor.query(batch.map(({ sql }) => ({ sql })));
    return this.productionGuard?.sendStatement(executor, request) ?? queryWithLimits(executor, request);
  }

  private findConsequence(
    { statement, isWrite }: StatementRequest,
    error: unknown,
    transaction: TrackedTransaction | null,
  ): RunFailure['consequence'] {
    const { editor } = this.session;
    const { kind, canRollBack, sql } = statement;
    if (hasErrorCode(error, 'server')) {
      if (transaction) return transaction.isOpen ? undefined : 'transactionEnded';
      return this.productionGuard?.isHiddenWrite(statement, error) ? 'needsTransaction' : undefined;
    }
    if (!isReplyLost(error) || (kind === 'read' && !isWrite)) return undefined;

    const wasRolledBack = editor.transaction.getState().isLost && canRollBack && !COMMIT_PATTERN.test(sql);
    if (wasRolledBack) return undefined;
    // The statement may have committed, so the app must not also report that the server rolled back.
    editor.acknowledgeLostTransaction();
    return 'outcomeUnknown';
  }
}

function findTransactionEvent(
  { kind, sql }: ClassifiedStatement,
  { commandTag }: StatementResult,
  { transactionStatus }: QueryOutcome,
): ScriptResult['transactionEvent'] {
  if (commandTag === 'ROLLBACK' && COMMIT_PATTERN.test(sql)) return 'rolledBackInstead';
  return transactionStatus === 'idle' && kind === 'definition' ? 'committedImplicitly' : null;
}

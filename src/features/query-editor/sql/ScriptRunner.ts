import { DriverError, type QueryOutcome, type StatementResult } from '../../../../modules/database-driver/src';
import { getSqlDialect } from '../../../engines/getSqlDialect';
import type { Catalog } from '../../../engines/sql/catalog/Catalog';
import type { SqlDialect } from '../../../engines/sql/SqlDialect';
import { runStatement } from '../../../engines/sql/SqlExecutor';
import { classifyStatement } from '../../../engines/sql/syntax/classifyStatement';
import { AppError } from '../../../errors/AppError';
import { hasErrorCode } from '../../../errors/hasErrorCode';
import type { DatabaseSession } from '../../../sessions/DatabaseSession';
import type { ExclusiveConnection } from '../../../sessions/SessionConnection';
import {
  RESULT_BYTE_LIMIT,
  RESULT_ROW_LIMIT,
  type RunContext,
  type RunFailure,
  type RunOutcome,
  type RunTask,
} from '../run/Run';
import { createStatementFailure } from './createStatementFailure';
import { type ClassifiedStatement, findRisks, type Risk } from './findRisks';
import { createUnterminatedFailure, readScript } from './readScript';
import { getTotalChangedRowCount, hasResultSet, type ScriptResult, type SqlOutput } from './SqlOutput';
import { checkIsWrite, mayWrite } from './writingFunctions';

const BEGIN_PATTERN = /^(?:BEGIN|START)/i;
const COMMIT_PATTERN = /^(?:COMMIT|END)/i;

interface PrepareOptions {
  catalog?: Catalog;
  signal?: AbortSignal;
  confirmRisks(risks: Risk[]): Promise<boolean>;
  /** Called after a run that may have changed what other connections see. */
  onDatabaseChanged?(): void;
}

/** Runs scripts on a session's editor connection, one statement a request, as the engine's own client does. */
export class ScriptRunner {
  private readonly session: DatabaseSession;
  private readonly dialect: SqlDialect;
  private readonly isProduction: boolean;
  /** The connection on which the user last ran SET or USE. */
  private configuredConnectionId: number | null = null;
  /** True from the BEGIN that protects a production write until that write succeeds. */
  private hasEmptyTransaction = false;

  constructor(session: DatabaseSession) {
    this.session = session;
    this.dialect = getSqlDialect(session.profile.engine);
    this.isProduction = session.profile.environment === 'production';
  }

  /** Checks the whole script before any part of it is sent. Resolves to null when the user declines its risks. */
  async prepareRun(text: string, options: PrepareOptions): Promise<RunTask<SqlOutput> | null> {
    const { catalog, signal, confirmRisks, onDatabaseChanged } = options;
    const script = await readScript(this.session, text, signal);
    if (script.unterminated) {
      const failure = createUnterminatedFailure(text, script.unterminated);
      return async () => ({ failure });
    }
    if (script.statements.length === 0) throw new AppError('noStatement', 'text has only whitespace and comments');
    this.session.assertStatementsAllowed(script.statements);

    const statements = script.statements.map((statement) => ({
      ...statement,
      ...classifyStatement(statement.sql, this.dialect.syntax, statement.lexer),
    }));
    const risks = findRisks(statements, this.isProduction, catalog);
    if (risks.length > 0 && !(await confirmRisks(risks))) return null;
    return async (context) => {
      const outcome = await this.runScript(statements, context);
      // Other connections see nothing of an open transaction, and a reload could wait on its locks.
      const mayHaveWritten = statements.some((statement) => mayWrite(statement, this.dialect.syntax));
      if (mayHaveWritten && !this.isInTransaction) onDatabaseChanged?.();
      return outcome;
    };
  }

  private get isInTransaction(): boolean {
    return this.session.editor.transaction.getState().status !== 'idle';
  }

  private async runScript(statements: ClassifiedStatement[], context: RunContext): Promise<RunOutcome<SqlOutput>> {
    const { editor } = this.session;
    const results: ScriptResult[] = [];
    const failure = await editor.runExclusive(async (connection) => {
      this.assertSettingsIntact(connection);
      for (const [index, statement] of statements.entries()) {
        context.reportProgress({ statementNumber: index + 1, statementCount: statements.length });
        const wasInTransaction = this.isInTransaction;
        try {
          const isWrite = !this.session.isReadOnly && (await checkIsWrite(connection, this.dialect, statement));
          if (this.isProduction) await this.protectProduction(connection, statement, isWrite);
          results.push(...(await this.sendStatement(connection, statement, isWrite, context.signal)));
        } catch (error) {
          const consequence = this.findConsequence(statement, error, wasInTransaction);
          return { ...createStatementFailure(statement, error), consequence };
        }
      }
      return undefined;
    }, context.signal);

    const shouldRollBack = this.hasEmptyTransaction && this.isInTransaction;
    this.hasEmptyTransaction = false;
    // If this fails, the transaction banner still offers Rollback, and the statement's error matters more.
    if (shouldRollBack) await Promise.allSettled([editor.query([{ sql: 'ROLLBACK' }])]);

    const rowCount = getTotalChangedRowCount(results) ?? results.filter(hasResultSet).at(-1)?.rows.length;
    return { output: results.length > 0 ? { results } : undefined, failure, rowCount };
  }

  /** After a reconnect, a statement written for `USE archive` would otherwise run in the profile's database. */
  private assertSettingsIntact({ connectionId }: ExclusiveConnection): void {
    if (this.configuredConnectionId === null || this.configuredConnectionId === connectionId) return;
    this.configuredConnectionId = null;
    throw new AppError('sessionSettingsLost', `connection ${connectionId} replaced one with session settings`);
  }

  private async protectProduction(
    connection: ExclusiveConnection,
    statement: ClassifiedStatement,
    isWrite: boolean,
  ): Promise<void> {
    const { kind, canRollBack, sql } = statement;
    if (this.isInTransaction) {
      // MySQL would commit the changes that are waiting for the user's decision.
      if (kind === 'transactionControl' && BEGIN_PATTERN.test(sql)) {
        throw new AppError('transactionAlreadyOpen', 'BEGIN was not sent because a transaction is open');
      }
      return;
    }
    if (isWrite && canRollBack) {
      this.hasEmptyTransaction = true;
      await runStatement(connection, { sql: this.dialect.edit.beginSql });
    }
  }

  private async sendStatement(
    connection: ExclusiveConnection,
    statement: ClassifiedStatement,
    isWrite: boolean,
    signal: AbortSignal,
  ): Promise<ScriptResult[]> {
    const { sql, copyData, kind } = statement;
    const wasInTransaction = this.isInTransaction;
    const startTime = performance.now();
    // The server stops at the row limit, which would leave `SELECT archive(id) FROM jobs` partly done.
    const limits = { rowLimit: isWrite ? undefined : RESULT_ROW_LIMIT, byteLimit: RESULT_BYTE_LIMIT };
    const outcome = await connection.query([{ sql, copyData }], limits);
    const durationMs = performance.now() - startTime;
    if (outcome.errors[0]) throw outcome.errors[0];
    // MySQL answers a cancelled SLEEP() or BENCHMARK() with a row instead of an error.
    if (signal.aborted && kind === 'read' && !isWrite) {
      throw new DriverError({ code: 'cancelled', message: 'the read was cancelled' });
    }

    this.hasEmptyTransaction = false;
    if (kind === 'session') this.configuredConnectionId = connection.connectionId;
    return outcome.results.map((result) => ({
      ...result,
      rows: result.rows.slice(0, RESULT_ROW_LIMIT),
      isTruncated: result.isTruncated || result.rows.length > RESULT_ROW_LIMIT,
      statement,
      durationMs,
      ranInTransaction: wasInTransaction,
      transactionEvent: wasInTransaction ? findTransactionEvent(statement, result, outcome) : null,
    }));
  }

  private findConsequence(
    { kind, canRollBack, sql }: ClassifiedStatement,
    error: unknown,
    wasInTransaction: boolean,
  ): RunFailure['consequence'] {
    const { editor } = this.session;
    if (hasErrorCode(error, 'server'))
      return wasInTransaction && !this.isInTransaction ? 'transactionEnded' : undefined;
    if (!hasErrorCode(error, 'connectionLost') || kind === 'read') return undefined;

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

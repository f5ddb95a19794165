import { DriverError, type StatementResult } from '../../../../modules/database-driver/src';
import { getSqlDialect } from '../../../engines/getSqlDialect';
import type { PlanFormat } from '../../../engines/sql/plan/Plan';
import type { SqlDialect } from '../../../engines/sql/SqlDialect';
import { runStatement, type SqlExecutor } from '../../../engines/sql/SqlExecutor';
import type { ClassifiedStatement } from '../../../engines/sql/syntax/classifyStatement';
import { getOutline } from '../../../engines/sql/syntax/getOutline';
import { tokenizeSql } from '../../../engines/sql/syntax/tokenizeSql';
import { AppError } from '../../../errors/AppError';
import type { DatabaseSession } from '../../../sessions/DatabaseSession';
import type { RunFailure } from '../run/Run';
import { createStatementFailure } from './createStatementFailure';
import { queryInScope } from './queryInScope';
import type { StatementPlan } from './SqlOutput';

export type ExplainMode = 'explain' | 'analyze';

interface ExplainOutcome {
  plan?: StatementPlan;
  failure?: RunFailure;
}

/** An allowlist, because a text such as `ANALYZE DELETE …` would turn EXPLAIN into a statement that executes. */
const EXPLAINABLE_PATTERN = /^(?:\( )*(?:SELECT|WITH|VALUES|TABLE|INSERT|UPDATE|DELETE|MERGE|REPLACE) /;

const TRANSACTION_SCOPE = { beforeSql: ['BEGIN'], afterSql: ['ROLLBACK'] };
const SAVEPOINT_SCOPE = {
  beforeSql: ['SAVEPOINT workbench_explain'],
  afterSql: ['ROLLBACK TO SAVEPOINT workbench_explain', 'RELEASE SAVEPOINT workbench_explain'],
};

export function canExplain({ sql, lexer }: ClassifiedStatement): boolean {
  return EXPLAINABLE_PATTERN.test(getOutline(tokenizeSql(sql, lexer)));
}

export function canAnalyze(statement: ClassifiedStatement, dialect: SqlDialect): boolean {
  return dialect.plan.analyzeFormat !== null && statement.kind === 'read';
}

/**
 * Runs `sql` in a scope that is rolled back. A function called by an analyzed read can write, and on PostgreSQL a
 * typing error would otherwise abort the user's transaction.
 */
function runExplain(
  { editor, isReadOnly }: DatabaseSession,
  sql: string,
  signal?: AbortSignal,
): Promise<StatementResult> {
  return editor.runExclusive((connection) => {
    const executor: SqlExecutor = { query: connection.explain };
    // The read-only guard has a scope of its own.
    if (isReadOnly) return runStatement(executor, { sql });

    const { status } = editor.transaction.getState();
    const scope = { ...(status === 'idle' ? TRANSACTION_SCOPE : SAVEPOINT_SCOPE), outerStatus: status };
    return runStatement({ query: (statements) => queryInScope(executor, statements, scope) }, { sql });
  }, signal);
}

export async function explainStatement(
  session: DatabaseSession,
  statement: ClassifiedStatement,
  mode: ExplainMode,
  signal?: AbortSignal,
): Promise<ExplainOutcome> {
  const dialect = getSqlDialect(session.profile.engine);
  const { explainFormat, analyzeFormat, fallback } = dialect.plan;
  const format = mode === 'explain' ? explainFormat : canAnalyze(statement, dialect) && analyzeFormat;
  if (!format || !canExplain(statement)) {
    const error = new AppError('notExplainable', `mode ${mode} does not apply to this ${statement.kind} statement`);
    return { failure: createStatementFailure(statement, error) };
  }

  async function loadPlan({ prefix, parsePlan }: PlanFormat): Promise<ExplainOutcome> {
    let result: StatementResult;
    try {
      result = await runExplain(session, `${prefix} ${statement.sql}`, signal);
    } catch (error) {
      return { failure: createStatementFailure(statement, error, `${prefix} `) };
    }
    return { plan: { ...parsePlan(result), statement } };
  }

  const outcome = await loadPlan(format);
  if (!fallback || mode === 'analyze') return outcome;
  const error = outcome.failure?.error;
  const isFormatRefused = error instanceof DriverError && error.engineCode === fallback.engineCode;
  return isFormatRefused || outcome.plan?.roots.length === 0 ? loadPlan(fallback.format) : outcome;
}

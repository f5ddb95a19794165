import { getSqlDialect } from '../../../engines/getSqlDialect';
import { classifyStatement } from '../../../engines/sql/syntax/classifyStatement';
import { AppError } from '../../../errors/AppError';
import type { DatabaseSession } from '../../../sessions/DatabaseSession';
import type { RunTask } from '../run/Run';
import { explainStatement } from './explainStatement';
import { createUnterminatedFailure, readScript } from './readScript';
import type { SqlOutput } from './SqlOutput';

export async function prepareExplain(
  session: DatabaseSession,
  text: string,
  signal?: AbortSignal,
): Promise<RunTask<SqlOutput>> {
  const { statements, unterminated } = await readScript(session, text, signal);
  if (unterminated) return async () => ({ failure: createUnterminatedFailure(text, unterminated) });
  const [statement] = statements;
  if (!statement || statements.length > 1) {
    throw new AppError('notExplainable', `expected 1 statement, received ${statements.length}`);
  }

  const statementClass = classifyStatement(
    statement.sql,
    getSqlDialect(session.profile.engine).syntax,
    statement.lexer,
  );
  return async () => {
    const { plan, failure } = await explainStatement(session, { ...statement, ...statementClass }, 'explain', signal);
    return { output: plan && { results: [], plan }, failure };
  };
}

import { DriverError } from '../../../../modules/database-driver/src';
import { locateError } from '../../../engines/sql/syntax/locateError';
import type { ScriptStatement } from '../../../engines/sql/syntax/splitScript';
import type { RunFailure } from '../run/Run';

/** `prefix` is the text that the app sent before the statement, which the engine's position includes. */
export function createStatementFailure(statement: ScriptStatement, error: unknown, prefix = ''): RunFailure {
  const { sql, start, end, lexer } = statement;
  const token = error instanceof DriverError ? locateError(prefix + sql, error, lexer) : undefined;
  const offset = start - prefix.length;
  return {
    error,
    statementRange: { start, end },
    errorRange:
      token && token.start >= prefix.length ? { start: offset + token.start, end: offset + token.end } : undefined,
  };
}

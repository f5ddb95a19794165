import { AppError } from '../../../errors/AppError';
import { classifyStatement } from './classifyStatement';
import { getPossibleLexers } from './getPossibleLexers';
import { splitScript } from './splitScript';
import type { SqlSyntax } from './SqlSyntax';

/** True when every statement of `text` is a read, whichever quoting mode the server is in. */
export function isReadOnlyScript(text: string, syntax: SqlSyntax): boolean {
  return getPossibleLexers(text, syntax).every((lexer) =>
    // The server knows no client commands, so a DELIMITER line must not hide the semicolons after it.
    splitScript(text, { ...syntax, clientCommandPattern: undefined }, lexer).statements.every(
      (statement) => classifyStatement(statement.sql, syntax, lexer).kind === 'read',
    ),
  );
}

export function assertReadOnlyScript(text: string, syntax: SqlSyntax): void {
  if (!isReadOnlyScript(text, syntax)) {
    throw new AppError('readOnlyProfile', 'text contains a statement that is not classified as a read');
  }
}

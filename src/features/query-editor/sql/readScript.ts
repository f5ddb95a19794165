import { getSqlDialect } from '../../../engines/getSqlDialect';
import { getPossibleLexers } from '../../../engines/sql/syntax/getPossibleLexers';
import { type Script, splitScript, type UnterminatedText } from '../../../engines/sql/syntax/splitScript';
import { AppError, type AppErrorCode } from '../../../errors/AppError';
import type { DatabaseSession } from '../../../sessions/DatabaseSession';
import type { RunFailure } from '../run/Run';

const MAX_SCRIPT_LENGTH = 10_000_000;

const UNTERMINATED_ERROR_CODES: Record<UnterminatedText['kind'], AppErrorCode> = {
  string: 'unterminatedString',
  quotedIdentifier: 'unterminatedIdentifier',
  comment: 'unterminatedComment',
  copyData: 'unterminatedCopyData',
};

/** Splits `text` in the server's quoting mode. It asks for that mode only when the result can depend on it. */
export async function readScript(session: DatabaseSession, text: string, signal?: AbortSignal): Promise<Script> {
  if (text.length > MAX_SCRIPT_LENGTH) {
    throw new AppError('scriptTooLarge', `text has ${text.length} characters, the limit is ${MAX_SCRIPT_LENGTH}`);
  }
  const { syntax } = getSqlDialect(session.profile.engine);
  const { quotingSetting } = syntax;
  if (!quotingSetting || getPossibleLexers(text, syntax).length === 1) return splitScript(text, syntax);

  const { results } = await session.editor.query([{ sql: quotingSetting.valueSql }], { signal });
  const value = results[0]?.rows[0]?.[0];
  return splitScript(text, syntax, typeof value === 'string' ? quotingSetting.selectLexer(value) : syntax.lexer);
}

export function createUnterminatedFailure(text: string, { kind, start }: UnterminatedText): RunFailure {
  const lineEnd = text.indexOf('\n', start);
  return {
    error: new AppError(UNTERMINATED_ERROR_CODES[kind], `the ${kind} at offset ${start} is not terminated`),
    errorRange: { start, end: lineEnd === -1 ? text.length : lineEnd },
  };
}

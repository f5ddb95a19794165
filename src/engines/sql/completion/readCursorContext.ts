import type { Token } from '../syntax/Lexer';
import type { SqlSyntax } from '../syntax/SqlSyntax';
import { isCodeToken, isIdentifierToken } from '../syntax/tokenizeSql';

export interface CursorContext {
  /** The range of the name under the cursor. It is empty when no name has been started. */
  start: number;
  end: number;
  /** The part of that name before the cursor, without its opening quote. */
  prefix: string;
  /** The statement's tokens before and after that name. */
  precedingTokens: Token[];
  followingTokens: Token[];
}

/** Completion runs on every keystroke, so it reads only this many characters on each side of the cursor. */
const WINDOW_LENGTH = 8_000;

function readNearbyTokens(text: string, cursorIndex: number, syntax: SqlSyntax): Token[] {
  let index = 0;
  if (cursorIndex > WINDOW_LENGTH) {
    const statementEnd = text.lastIndexOf(';\n', cursorIndex - 1);
    index = Math.max(statementEnd, text.indexOf('\n', cursorIndex - WINDOW_LENGTH), cursorIndex - WINDOW_LENGTH);
  }
  const tokens: Token[] = [];
  let token = syntax.lexer.readToken(text, Math.min(index, cursorIndex));
  while (token && token.start < cursorIndex + WINDOW_LENGTH) {
    tokens.push(token);
    token = syntax.lexer.readToken(text, token.end);
  }
  return tokens;
}

/** Returns null when the cursor is in a string, a number or a comment. */
export function readCursorContext(text: string, cursorIndex: number, syntax: SqlSyntax): CursorContext | null {
  const tokens = readNearbyTokens(text, cursorIndex, syntax);
  const cursorToken = tokens.find((token) => token.start < cursorIndex && cursorIndex <= token.end);
  const nameToken = isIdentifierToken(cursorToken) ? cursorToken : undefined;
  if (cursorToken && !nameToken && cursorToken.kind !== 'symbol') return null;

  const start = nameToken?.start ?? cursorIndex;
  const end = nameToken && !nameToken.isUnterminated ? nameToken.end : cursorIndex;
  const codeTokens = tokens.filter(isCodeToken);
  const delimiters = codeTokens.filter((token) => token.text === ';');
  const statementStart = delimiters.filter((token) => token.end <= start).at(-1)?.end ?? 0;
  const statementEnd = delimiters.find((token) => token.start >= end)?.start ?? text.length;
  return {
    start,
    end,
    prefix: text.slice(nameToken?.kind === 'quotedIdentifier' ? start + 1 : start, cursorIndex),
    precedingTokens: codeTokens.filter((token) => token.start >= statementStart && token.end <= start),
    followingTokens: codeTokens.filter((token) => token.start >= end && token.end <= statementEnd),
  };
}

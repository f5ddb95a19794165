import type { RedisString } from '../../../../modules/database-driver/src';
import { unescapeString } from '../redisStrings';

export interface Argument {
  value: RedisString;
  start: number;
  end: number;
  isQuoted: boolean;
  /** Its quote is not closed, or is closed without a space after it. */
  isMalformed: boolean;
}

const UNQUOTED = String.raw`([^ \t\r\n"']*)`;
const DOUBLE_QUOTED = String.raw`"((?:[^"\\]+|\\[^])*)("?)`;
const SINGLE_QUOTED = String.raw`'((?:[^'\\]+|\\'?)*)('?)`;
const ARGUMENT = new RegExp(String.raw`(?=[^ \t\r\n])${UNQUOTED}(?:${DOUBLE_QUOTED}|${SINGLE_QUOTED})?`, 'g');

function readArgument(text: string, match: RegExpExecArray): Argument {
  const [source, prefix = '', doubleQuotedText, doubleQuote, singleQuotedText, singleQuote] = match;
  const end = match.index + source.length;
  const closingQuote = doubleQuote ?? singleQuote;
  const isQuoted = closingQuote !== undefined;
  const value =
    doubleQuotedText === undefined
      ? prefix + (singleQuotedText ?? '').replaceAll("\\'", "'")
      : unescapeString(prefix.replaceAll('\\', '\\\\') + doubleQuotedText);
  const isMalformed = isQuoted && (closingQuote === '' || /[^ \t\r\n]/.test(text.charAt(end)));
  return { value, start: match.index, end, isQuoted, isMalformed };
}

/**
 * Splits each line that is not blank into arguments by the rules of redis-cli. A line break inside quotes belongs to
 * its argument. It accepts any text.
 */
export function splitCommandLines(text: string): Argument[][] {
  const lines: Argument[][] = [];
  let previousEnd = 0;
  for (const match of text.matchAll(ARGUMENT)) {
    const argument = readArgument(text, match);
    const line = lines.at(-1);
    if (line && !/[\r\n]/.test(text.slice(previousEnd, argument.start))) line.push(argument);
    else lines.push([argument]);
    previousEnd = argument.end;
  }
  return lines;
}

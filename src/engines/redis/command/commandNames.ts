import type { RedisString } from '../../../../modules/database-driver/src';
import type { RedisCommand } from '../RedisExecutor';
import { getBytes } from '../redisStrings';

const MAX_KEYWORD_LENGTH = 64;

/** Reads an argument as the server compares it with a keyword: up to its first NUL, ignoring ASCII case. */
export function getKeyword(argument: RedisString | undefined = ''): string {
  const text =
    typeof argument === 'string'
      ? argument.slice(0, MAX_KEYWORD_LENGTH)
      : String.fromCharCode(...getBytes(argument).subarray(0, MAX_KEYWORD_LENGTH));
  return text.replace(/\0[^]*/, '').replace(/[a-z]+/g, (letters) => letters.toUpperCase());
}

/** `names` are separated by whitespace. A subcommand is written as Redis names it, such as `CONFIG|GET`. */
export function createCommandMatcher(names: string): (command: RedisCommand) => boolean {
  const nameSet = new Set(names.trim().split(/\s+/));
  return ([name, subcommand]) =>
    nameSet.has(getKeyword(name)) || nameSet.has(`${getKeyword(name)}|${getKeyword(subcommand)}`);
}

import type { RedisString } from '../../../modules/database-driver/src';
import { parseName } from './redisStrings';

/** Text without a glob character matches anywhere in a name. Text in double quotes may hold `\xNN` escapes. */
export function parsePattern(text: string): RedisString | null {
  if (text === '' || text === '*') return null;
  const pattern = parseName(text);
  return pattern === text && !/[*?[\\]/.test(text) ? `*${text}*` : pattern;
}

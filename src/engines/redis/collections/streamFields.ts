import type { RedisString } from '../../../../modules/database-driver/src';
import { splitCommandLines } from '../command/splitCommandLines';
import { formatArgument } from '../redisStrings';

/** Writes each field and its value on a line, as arguments of a command. An entry can repeat a field. */
export function formatStreamFields(fields: [RedisString, RedisString][]): string {
  return fields.map((pair) => pair.map(formatArgument).join(' ')).join('\n');
}

export function isStreamFieldsText(text: string): boolean {
  const lines = splitCommandLines(text);
  return lines.length > 0 && lines.every((line) => line.length === 2 && !line.some(({ isMalformed }) => isMalformed));
}

/** Returns alternating fields and values. */
export function parseStreamFields(text: string): RedisString[] {
  return splitCommandLines(text).flatMap((line) => line.map(({ value }) => value));
}

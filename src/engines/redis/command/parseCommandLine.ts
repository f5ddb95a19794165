import { AppError } from '../../../errors/AppError';
import type { RedisCommand } from '../RedisExecutor';
import { splitCommandLines } from './splitCommandLines';

/** Refuses a second line, which the server would take as more arguments of the first. */
export function parseCommandLine(text: string): RedisCommand {
  const [line, ...laterLines] = splitCommandLines(text);
  if (!line || laterLines.length > 0) throw new AppError('redisOneLineExpected', 'text must hold exactly one line');
  const malformedArgument = line.find(({ isMalformed }) => isMalformed);
  if (malformedArgument) {
    throw new AppError('redisQuotesInvalid', `the argument at offset ${malformedArgument.start} has invalid quotes`);
  }
  return line.map(({ value }) => value);
}

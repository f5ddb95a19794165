import { assertKeyExists } from '../keys/assertKeyExists';
import type { RedisCommand, RedisExecutor } from '../RedisExecutor';
import { readText } from '../replies';
import { sendWrite } from './sendWrite';

/** Runs a command that answers nil or 0, and creates nothing, when its key does not exist. */
export async function runOnExistingKey(connection: RedisExecutor, command: RedisCommand): Promise<void> {
  const [reply] = await sendWrite(connection, [command]);
  assertKeyExists(reply !== null && readText(reply) !== '0');
}

import type { RedisExecutor } from '../RedisExecutor';
import { readText } from '../replies';
import { assertKeyExists } from './assertKeyExists';
import type { KeyDetails } from './describeKey';

/** The reply of TYPE for a document of the JSON module. */
export const JSON_TYPE = 'ReJSON-RL';
const MAX_JSON_MEMORY_BYTE_COUNT = 4 * 1024 * 1024;

/** A document cannot be read in pages. */
export function canFetchJsonValue({ type, memoryByteCount }: KeyDetails): boolean {
  return type === JSON_TYPE && memoryByteCount !== null && memoryByteCount <= MAX_JSON_MEMORY_BYTE_COUNT;
}

export async function fetchJsonValue(
  executor: RedisExecutor,
  { key }: KeyDetails,
  signal?: AbortSignal,
): Promise<string> {
  const [reply] = await executor.runRedisCommands([['JSON.GET', key]], { signal });
  assertKeyExists(reply !== null);
  return readText(reply);
}

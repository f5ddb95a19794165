import type { RedisString } from '../../../../modules/database-driver/src';
import { areCellsEqual } from '../../../encoding/cells';
import { AppError } from '../../../errors/AppError';
import type { Entry } from '../collections/Collection';
import { COLLECTIONS } from '../collections/collections';
import { assertKeyExists } from '../keys/assertKeyExists';
import { STRING_PAGE_BYTE_COUNT } from '../keys/fetchStringPage';
import { type KeyType, MISSING_TYPE } from '../keys/KeyType';
import { getBytes } from '../redisStrings';
import { readNumber, readReply, readString, readText } from '../replies';
import { runOnExistingKey } from './runOnExistingKey';
import { sendWrite } from './sendWrite';
import { ValueChangedError } from './ValueChangedError';
import { writeIfUnchanged, type WriteTarget } from './writeIfUnchanged';

interface NewKey {
  type: KeyType;
  entry: Entry;
  ttlSeconds: number | null;
}

export function isEditableSize(value: RedisString): boolean {
  return getBytes(value).length <= STRING_PAGE_BYTE_COUNT;
}

export function createKey(target: WriteTarget, { type, entry, ttlSeconds }: NewKey): Promise<void> {
  const { key } = target;
  const commands = [type === 'string' ? ['SET', key, entry.value] : COLLECTIONS[type].buildAddCommand(key, entry)];
  if (ttlSeconds !== null) commands.push(['EXPIRE', key, String(ttlSeconds)]);
  return writeIfUnchanged(target, { expectedType: MISSING_TYPE, buildCommands: () => commands });
}

/** Compares the whole stored value with `original`, so one page of a longer string can never replace it. */
export function updateString(target: WriteTarget, original: RedisString, edited: RedisString): Promise<void> {
  const { key } = target;
  return writeIfUnchanged(target, {
    expectedType: 'string',
    reads: [['GETRANGE', key, '0', String(STRING_PAGE_BYTE_COUNT)]],
    buildCommands([reply]) {
      const value = readString(reply);
      if (!isEditableSize(value)) {
        throw new AppError('redisValueTooLarge', `the stored value exceeds ${STRING_PAGE_BYTE_COUNT} bytes`);
      }
      if (!areCellsEqual(value, original)) throw new ValueChangedError({ label: '', value });
      return [['SET', key, edited, 'KEEPTTL']];
    },
  });
}

export async function renameKey({ connection, key }: WriteTarget, newKey: RedisString): Promise<void> {
  if (areCellsEqual(key, newKey)) return;
  const [typeReply, renameReply] = await sendWrite(connection, [
    ['TYPE', key],
    ['RENAMENX', key, newKey],
  ]);
  assertKeyExists(readText(typeReply) !== MISSING_TYPE);
  if (readNumber(renameReply) === 0) throw new AppError('redisKeyExists', 'newKey already exists');
}

/** `ttlSeconds` must be positive: the server deletes a key for any other number. */
export function setTtl({ connection, key }: WriteTarget, ttlSeconds: number): Promise<void> {
  return runOnExistingKey(connection, ['EXPIRE', key, String(ttlSeconds)]);
}

export async function removeTtl({ connection, key }: WriteTarget): Promise<void> {
  const replies = await sendWrite(connection, [
    ['PERSIST', key],
    ['TYPE', key],
  ]);
  assertKeyExists(replies.map(readText).at(-1) !== MISSING_TYPE);
}

/** UNLINK frees a large value without blocking the server. */
export async function deleteKey({ connection, key }: WriteTarget): Promise<void> {
  const [reply] = await sendWrite(connection, [['UNLINK', key]]);
  readReply(reply);
}

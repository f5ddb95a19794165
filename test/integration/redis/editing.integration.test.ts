import type { Entry } from '../../../src/engines/redis/collections/Collection';
import { COLLECTIONS } from '../../../src/engines/redis/collections/collections';
import { deleteKey, removeTtl, renameKey, setTtl } from '../../../src/engines/redis/edit/keyEdits';
import type { WriteTarget } from '../../../src/engines/redis/edit/writeIfUnchanged';
import { fetchStringPage } from '../../../src/engines/redis/keys/fetchStringPage';
import { KEY_TYPES, type KeyType } from '../../../src/engines/redis/keys/KeyType';
import { type DraftContent, formatEntry, NEW_KEY_CONTENT } from '../../../src/features/redis/edit/draftText';
import { writeDraft } from '../../../src/features/redis/edit/writeDraft';
import { createTestDatabase, type TestDatabase } from '../../servers/createTestDatabase';
import { openRedisSession, type RedisTestSession } from '../../setup/redis/openRedisSession';

const EDITABLE_TYPES = ['string', 'hash', 'list', 'set', 'zset'] as const;
const COLLECTION_TYPES = ['hash', 'list', 'set', 'zset', 'stream'] as const;
const UNIQUE_MEMBER_TYPES = ['hash', 'set', 'zset'] as const;
const EXPIRY_TIMESTAMP = 4_102_444_800;

/** These texts are valid as a field, a score, a value and the fields of a stream entry. */
const FIRST_TEXTS = { labelText: '1', valueText: 'first value' };
const SECOND_TEXTS = { labelText: '2', valueText: 'second value' };

let database: TestDatabase<'redis'>;
let redis: RedisTestSession;
let target: WriteTarget;

beforeAll(async () => {
  database = await createTestDatabase('redis');
  redis = await openRedisSession(database);
  target = { connection: redis.session.editor, key: 'key' };
});

beforeEach(() => database.runCommand('FLUSHALL'));

async function readEntries(type: KeyType): Promise<Entry[]> {
  if (type !== 'string') return redis.listMembers('key');
  return [{ label: '', value: (await fetchStringPage(redis.session.browse, 'key', 0)).value }];
}

async function readValues(type: KeyType): Promise<unknown[]> {
  return (await readEntries(type)).map(({ value }) => value);
}

function addKey(type: KeyType, texts: Partial<DraftContent> = FIRST_TEXTS): Promise<void> {
  return writeDraft(target, { ...NEW_KEY_CONTENT, type, ...texts });
}

function addMember(type: KeyType, texts: Partial<DraftContent>): Promise<void> {
  return addKey(type, { isNewKey: false, ...texts });
}

/** Returns the draft that the editor starts for the string or the first member. */
async function startEdit(type: KeyType): Promise<DraftContent> {
  const original = (await readEntries(type))[0]!;
  return { ...NEW_KEY_CONTENT, type, isNewKey: false, original, ...formatEntry(original) };
}

/** Returns a target on which another client acts between the checks and EXEC. */
function interleaveWrite(runOtherWrite: () => Promise<unknown>): WriteTarget {
  const connection: WriteTarget['connection'] = {
    async runRedisCommands(commands) {
      if (commands.at(-1)?.[0] === 'EXEC') await runOtherWrite();
      return target.connection.runRedisCommands(commands);
    },
  };
  return { ...target, connection };
}

describe.each(KEY_TYPES)('a new %s', (type) => {
  test('has its value and its TTL', async () => {
    await addKey(type, { ...FIRST_TEXTS, ttlText: '9000' });

    expect([await database.runCommand('TYPE', 'key'), await readValues(type)]).toEqual([type, ['first value']]);
    expect(await database.runCommand('TTL', 'key')).toBeGreaterThan(8000);
  });

  test('leaves an existing key as it is', async () => {
    await addKey(type);

    await expect(addKey(type, SECOND_TEXTS)).rejects.toMatchObject({ code: 'redisKeyExists' });
    expect(await readValues(type)).toEqual(['first value']);
  });
});

describe.each(EDITABLE_TYPES)('an edit of a %s', (type) => {
  beforeEach(() => addKey(type));

  test('keeps the TTL', async () => {
    await database.runCommand('EXPIREAT', 'key', EXPIRY_TIMESTAMP);

    await writeDraft(target, { ...(await startEdit(type)), ...SECOND_TEXTS });

    expect(await readValues(type)).toEqual(['second value']);
    expect(await database.runCommand('EXPIRETIME', 'key')).toBe(EXPIRY_TIMESTAMP);
  });

  test('keeps the bytes that it does not touch', async () => {
    await writeDraft(target, { ...(await startEdit(type)), valueText: String.raw`\xff\x00\r\n\\`, isEscaped: true });
    const draft = await startEdit(type);

    await writeDraft(target, { ...draft, valueText: `${draft.valueText}!` });

    expect(await readValues(type)).toEqual([{ bytes: Buffer.from('ff000d0a5c21', 'hex').toString('base64') }]);
  });

  test('does not recreate a key that expires just before EXEC', async () => {
    const expiringTarget = interleaveWrite(() => database.runCommand('EXPIRE', 'key', 0));

    const write = writeDraft(expiringTarget, { ...(await startEdit(type)), ...SECOND_TEXTS });

    await expect(write).rejects.toMatchObject({ code: 'redisKeyMissing' });
    expect(await database.runCommand('EXISTS', 'key')).toBe(0);
  });
});

test.each([
  ['string', 'SET', ['theirs'], { code: 'redisValueChanged', current: { value: 'theirs' } }],
  ['hash', 'HSET', ['1', 'theirs'], { code: 'redisValueChanged', current: { value: 'theirs' } }],
  ['zset', 'ZADD', ['7', 'first value'], { code: 'redisValueChanged', current: { label: '7' } }],
  ['list', 'LPUSH', ['theirs'], { code: 'redisMemberMissing' }],
] as const)('an edit of a %s detects a concurrent %s', async (type, name, commandArguments, expected) => {
  await addKey(type);
  const racedTarget = interleaveWrite(() => database.runCommand(name, 'key', ...commandArguments));

  await expect(writeDraft(racedTarget, { ...(await startEdit(type)), ...SECOND_TEXTS })).rejects.toMatchObject(
    expected,
  );
  expect(await readValues(type)).not.toContain('second value');
});

test('a concurrent change to another field does not stop an edit', async () => {
  await addKey('hash');
  const racedTarget = interleaveWrite(() => database.runCommand('HSETNX', 'key', 'other', 'theirs'));

  await writeDraft(racedTarget, { ...(await startEdit('hash')), valueText: 'mine' });

  expect(await readValues('hash')).toEqual(['mine', 'theirs']);
});

test('an edit gives up on a key that never stops changing', async () => {
  await addKey('hash');
  const racedTarget = interleaveWrite(() => database.runCommand('HINCRBY', 'key', 'visits', 1));

  await expect(writeDraft(racedTarget, await startEdit('hash'))).rejects.toMatchObject({ code: 'redisKeyBusy' });
});

test('one page of a long string is never written back', async () => {
  await database.runCommand('SET', 'key', 'x'.repeat(300_000));

  await expect(writeDraft(target, await startEdit('string'))).rejects.toMatchObject({ code: 'redisValueTooLarge' });
  expect(await database.runCommand('STRLEN', 'key')).toBe(300_000);
});

test('nothing is written when the ACL denies MULTI', async () => {
  await database.runCommand('ACL', 'SETUSER', 'writer', 'on', `>${database.password}`, '~*', '+@all', '-multi');
  const { session } = await openRedisSession({ ...database, username: 'writer' });

  const write = writeDraft({ connection: session.editor, key: 'key' }, NEW_KEY_CONTENT);

  await expect(write).rejects.toMatchObject({ engineCode: 'NOPERM' });
  expect(await database.runCommand('EXISTS', 'key')).toBe(0);
});

describe.each(UNIQUE_MEMBER_TYPES)('in a %s', (type) => {
  beforeEach(() => addKey(type));

  test('adding never replaces a member', async () => {
    await expect(addMember(type, FIRST_TEXTS)).rejects.toMatchObject({ code: 'redisMemberExists' });
  });

  test('renaming never replaces a member', async () => {
    const draft = await startEdit(type);
    await addMember(type, SECOND_TEXTS);

    await expect(writeDraft(target, { ...draft, ...SECOND_TEXTS })).rejects.toMatchObject({
      code: 'redisMemberExists',
    });
  });
});

describe.each(COLLECTION_TYPES)('a member of a %s', (type) => {
  test('is not added to a key that is gone', async () => {
    await expect(addMember(type, FIRST_TEXTS)).rejects.toMatchObject({ code: 'redisKeyMissing' });
    expect(await database.runCommand('EXISTS', 'key')).toBe(0);
  });

  test('is deleted alone', async () => {
    await addKey(type);
    const { original } = await startEdit(type);
    await addMember(type, SECOND_TEXTS);

    await COLLECTIONS[type].deleteMember(target, original!);

    expect(await readValues(type)).toEqual(['second value']);
  });
});

test('deleting a repeated list element removes the chosen one', async () => {
  await database.runCommand('RPUSH', 'key', 'a', 'b', 'a');

  await COLLECTIONS.list.deleteMember(target, { label: '2', value: 'a' });

  expect(await database.runCommand('LRANGE', 'key', 0, -1)).toEqual(['a', 'b']);
});

test('a rename keeps the TTL', async () => {
  await database.runCommand('SET', 'key', 'mine', 'EXAT', EXPIRY_TIMESTAMP);

  await renameKey(target, 'other');

  expect(await database.runCommand('EXPIRETIME', 'other')).toBe(EXPIRY_TIMESTAMP);
});

test('a rename never overwrites', async () => {
  await database.runCommand('MSET', 'key', 'mine', 'other', 'theirs');

  await expect(renameKey(target, 'other')).rejects.toMatchObject({ code: 'redisKeyExists' });
  expect(await database.runCommand('MGET', 'key', 'other')).toEqual(['mine', 'theirs']);
});

test.each([
  ['removeTtl', removeTtl, -1],
  ['deleteKey', deleteKey, -2],
])('%s changes the reply of TTL', async (_name, runWrite, expected) => {
  await database.runCommand('SET', 'key', 'mine', 'EX', 9000);

  await runWrite(target);

  expect(await database.runCommand('TTL', 'key')).toBe(expected);
});

test.each([
  ['setTtl', () => setTtl(target, 60)],
  ['removeTtl', () => removeTtl(target)],
  ['renameKey', () => renameKey(target, 'other')],
])('%s reports a missing key', async (_name, runWrite) => {
  await expect(runWrite()).rejects.toMatchObject({ code: 'redisKeyMissing' });
});

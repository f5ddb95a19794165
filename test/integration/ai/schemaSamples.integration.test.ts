import { sampleCollections } from '../../../src/features/ai/families/sampleCollections';
import { sampleKeyPatterns } from '../../../src/features/ai/families/sampleKeyPatterns';
import { formatSchemaLines } from '../../../src/features/ai/schema/formatSchemaLines';
import { createTestDatabase } from '../../servers/createTestDatabase';
import { openTestSession } from '../../setup/sessions/openTestSession';

test('MongoDB schema text has no value and no field name that is data', async () => {
  const database = await createTestDatabase('mongodb');
  await database.admin.collection('teams').insertMany([
    { title: 'Red', size: 3, balances: { alice: 1 }, '2026-01-31': 1, 'bob@example': 1, carol: 1 },
    { title: 'Blue', size: null, balances: { alice: 2 }, '2026-01-31': 2, 'bob@example': 2 },
  ]);
  const { session } = await openTestSession(database, { isReadOnly: true });

  const objects = await sampleCollections({ executor: session.browse, name: database.database });

  expect(formatSchemaLines(objects, '', 1000)).toEqual([
    'teams(_id ObjectId, title String, size Int32|Null, balances Object)',
  ]);
});

test('Redis schema text has only the first segments that many keys share', async () => {
  const database = await createTestDatabase('redis');
  await database.runCommand('SET', 'alice:password', 'secret');
  for (let index = 0; index < 10; index++) {
    await database.runCommand('HSET', `user:alice:${index}`, 'email', 'alice@example.com');
    await database.runCommand('SET', `bob@example.com:${index}`, 'value');
    await database.runCommand('SET', `token${index}`, 'value');
  }
  const { session } = await openTestSession(database, { isReadOnly: true });

  expect(formatSchemaLines(await sampleKeyPatterns(session.browse), '', 1000)).toEqual(['user:*(hash)']);
});

test('Redis schema text leaves out the keys that the account may not read', async () => {
  const database = await createTestDatabase('redis');
  for (let index = 0; index < 10; index++) await database.runCommand('MSET', `cache:${index}`, 1, `admin:${index}`, 1);
  await database.runCommand('ACL', 'SETUSER', database.username, 'resetkeys', '~cache:*');
  const { session } = await openTestSession(database, { isReadOnly: true });

  expect(formatSchemaLines(await sampleKeyPatterns(session.browse), '', 1000)).toEqual(['cache:*(string)']);
});

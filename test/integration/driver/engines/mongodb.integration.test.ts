import type { MongodbCommandOptions, MongodbOutcome } from '../../../../modules/database-driver/src';
import { createTestDatabase, type TestDatabase } from '../../../servers/createTestDatabase';
import { findFreePort } from '../../../servers/process/findFreePort';
import { type DatabaseServer, startDatabaseServer } from '../../../servers/startDatabaseServer';
import { startProxy } from '../../../servers/startProxy';
import { registerCleanup } from '../../../setup/registerCleanup';
import { waitUntil } from '../../../setup/waitUntil';
import {
  openMeteredConnection,
  openTestConnection,
  openTunneledConnection,
  type TestConnection,
} from './openTestConnection';

const FIND_SAMPLES = '{"find":"samples","sort":{"_id":1}}';
const CANONICAL_VALUES = [
  '{"$numberInt":"-2147483648"}',
  '{"$numberLong":"1"}',
  '{"$numberDouble":"1.0"}',
  '{"$numberDouble":"-Infinity"}',
  '{"$numberDecimal":"1234567890123456789.10"}',
  '{"$date":{"$numberLong":"-1"}}',
  '{"$date":{"$numberLong":"9223372036854775807"}}',
  '{"$oid":"507f1f77bcf86cd799439011"}',
  '{"$binary":{"base64":"AP8=","subType":"80"}}',
  '{"$timestamp":{"t":1,"i":2}}',
  '{"$regularExpression":{"pattern":"^a","options":"i"}}',
  '{"$code":"return 1"}',
  '{"$maxKey":1}',
  '{"z":null,"10":true,"2":["東京"]}',
];

let database: TestDatabase<'mongodb'>;
let sharedConnection: TestConnection;

function runCommand(
  command: string,
  options?: MongodbCommandOptions,
  connection = sharedConnection,
): Promise<MongodbOutcome> {
  return connection.driver.runMongodbCommand(
    connection.connectionId,
    { database: database.database, command },
    options,
  );
}

async function countOperations(filter: object): Promise<number> {
  const pipeline = [
    { $currentOp: { idleCursors: true } },
    { $match: { ns: `${database.database}.samples`, ...filter } },
  ];
  return (await database.admin.client.db('admin').aggregate(pipeline).toArray()).length;
}

beforeAll(async () => {
  database = await createTestDatabase('mongodb');
  await database.admin
    .collection<{ _id: number }>('samples')
    .insertMany(Array.from({ length: 250 }, (_, index) => ({ _id: index + 1 })));
  sharedConnection = await openTestConnection(database);
});

describe('commands', () => {
  test.each([
    ...CANONICAL_VALUES.map((value) => [value, value]),
    ['9007199254740993', '{"$numberLong":"9007199254740993"}'],
    ['0.30000000000000004', '{"$numberDouble":"0.30000000000000004"}'],
  ])('%s returns as %s', async (value, expectedValue) => {
    const { documents } = await runCommand(
      `{"find":"samples","limit":1,"projection":{"_id":0,"value":{"$literal":${value}}}}`,
    );

    expect(documents).toEqual([`{"value":${expectedValue}}`]);
  });

  test.each(['db.samples.find()', '[]', '{}', '{"ping":9223372036854775808}', '{"ping":{"$oid":"x"}}'])(
    'refuses %s',
    async (command) => {
      await expect(runCommand(command)).rejects.toMatchObject({ code: 'invalidRequest' });
    },
  );

  test('a command without a cursor returns its reply', async () => {
    const outcome = await runCommand('{"count":"samples"}');

    expect(outcome).toEqual({
      reply: '{"n":{"$numberInt":"250"},"ok":{"$numberDouble":"1.0"}}',
      documents: [],
      isTruncated: false,
    });
  });

  test.each([
    ['an unknown command', '{"missing":1}', '59'],
    ['a reply with writeErrors', '{"insert":"samples","documents":[{"_id":1}]}', '11000'],
  ])("%s is an error with the server's code", async (_name, command, engineCode) => {
    await expect(runCommand(command)).rejects.toMatchObject({ code: 'server', engineCode });
  });

  test('cancel stops the command on the server', async () => {
    const controller = new AbortController();
    const outcome = runCommand('{"find":"samples","filter":{"$where":"sleep(1000)"}}', { signal: controller.signal });
    await waitUntil(async () => (await countOperations({ active: true })) > 0);

    controller.abort();

    await expect(outcome).rejects.toMatchObject({ code: 'cancelled' });
    expect(await countOperations({ active: true })).toBe(0);
  });
});

describe('cursors', () => {
  test.each([FIND_SAMPLES, '{"aggregate":"samples","pipeline":[{"$sort":{"_id":1}}],"cursor":{}}'])(
    '%s is read to its end',
    async (command) => {
      const outcome = await runCommand(command);

      expect(outcome).toMatchObject({
        documents: { length: 250, 249: '{"_id":{"$numberInt":"250"}}' },
        isTruncated: false,
      });
    },
  );

  test.each([
    [{ rowLimit: 101 }, 101, true],
    [{ rowLimit: 249 }, 249, true],
    [{ rowLimit: 250 }, 250, false],
    [{ byteLimit: 60 }, 2, true],
  ])('%j keeps %i documents', async (limits, length, isTruncated) => {
    expect(await runCommand(FIND_SAMPLES, limits)).toMatchObject({ documents: { length }, isTruncated });
  });

  test('a truncated cursor is closed on the server', async () => {
    await runCommand(FIND_SAMPLES, { rowLimit: 5 });

    await expect(waitUntil(async () => (await countOperations({ type: 'idleCursor' })) === 0)).resolves.toBeUndefined();
  });

  test('a page takes one round trip', async () => {
    const connection = await openMeteredConnection(database);

    await runCommand('{"find":"samples","limit":50}', { rowLimit: 50 }, connection);

    expect(connection.proxy.getStatistics().roundTripCount).toBe(1);
  });
});

describe('a user defined in its own database', () => {
  const clerk = { username: 'clerk', password: 'p@ss:/%1' };

  beforeAll(async () => {
    await database.admin.command({ createUser: clerk.username, pwd: clerk.password, roles: ['read'] });
    registerCleanup(() => database.admin.removeUser(clerk.username));
  });

  test('logs in without an authentication database', async () => {
    const connection = await openTestConnection(database, clerk);

    expect(await runCommand(FIND_SAMPLES, {}, connection)).toMatchObject({ documents: { length: 250 } });
  });

  test('is not looked up outside the given authentication database', async () => {
    const connection = openTestConnection(database, { ...clerk, authenticationDatabase: 'admin' });

    await expect(connection).rejects.toMatchObject({ code: 'authenticationFailed' });
  });
});

describe('a replica set', () => {
  const replicaSet = 'main';
  let member: DatabaseServer<'mongodb'>;

  beforeAll(async () => {
    member = await startDatabaseServer('mongodb', { replicaSetName: replicaSet });
  });

  test('is reached through a further host when the first is down', async () => {
    const additionalHosts = [{ host: member.host, port: member.port }];
    const connection = await openTestConnection(member, { port: await findFreePort(), additionalHosts, replicaSet });

    expect((await runCommand('{"hello":1}', {}, connection)).reply).toContain('"setName":"main"');
  });

  test("through a tunnel, commands go to the tunnel's target and not to the advertised address", async () => {
    const proxy = await startProxy(member);
    const connection = await openTunneledConnection({ ...member, port: proxy.port }, { replicaSet });

    await runCommand('{"ping":1,"comment":"tunneled"}', {}, connection);

    expect(proxy.getSentBytes().includes('tunneled')).toBe(true);
  });

  test('a write whose reply is lost is not sent again', async () => {
    const connection = await openMeteredConnection(member);
    const { proxy } = connection;
    proxy.setRequestTrigger({ pattern: /payment/, shouldDeliver: true, action: proxy.resetConnections });

    const outcome = runCommand('{"insert":"ledger","documents":[{"kind":"payment"}]}', {}, connection);

    await expect(outcome).rejects.toMatchObject({ code: 'connectionLost' });
    expect(
      proxy
        .getSentBytes()
        .toString('latin1')
        .match(/payment/g),
    ).toHaveLength(1);
  });
});

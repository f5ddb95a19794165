import { Decimal128, Long } from 'mongodb';
import { listCollections } from '../../../src/engines/mongodb/catalog/listCollections';
import { listDatabaseNames } from '../../../src/engines/mongodb/catalog/listDatabaseNames';
import { saveDocument } from '../../../src/engines/mongodb/edit/writeDocument';
import { formatScalar } from '../../../src/engines/mongodb/json/formatScalar';
import { findNumber } from '../../../src/engines/mongodb/json/BsonType';
import { parseDocument } from '../../../src/engines/mongodb/json/parseDocument';
import { connectMongodbAdmin } from '../../servers/admin/connectMongodbAdmin';
import { createTestDatabase, type TestDatabase } from '../../servers/createTestDatabase';
import { getSharedServers } from '../../servers/getSharedServers';
import { findFreePort } from '../../servers/process/findFreePort';
import { startDatabaseServer } from '../../servers/startDatabaseServer';
import { startProxy, type TestProxy } from '../../servers/startProxy';
import {
  createNumberedDocuments,
  openTestCollection,
  readAllPages,
  SAMPLES,
  type TestCollection,
} from '../../setup/mongodb/openTestCollection';
import { runCommandText } from '../../setup/mongodb/runCommandText';
import { registerCleanup } from '../../setup/registerCleanup';
import { openTestSession, type TestSessionOptions } from '../../setup/sessions/openTestSession';
import { ROUTES } from '../../setup/sessions/routes';

describe.each(ROUTES)('%s', (_route, getRouteOptions) => {
  const getOptions = (): TestSessionOptions => getRouteOptions(getSharedServers().mongodb);
  let samples: TestCollection;

  beforeAll(async () => {
    samples = await openTestCollection(createNumberedDocuments(250), getOptions());
  });

  test.each([
    '{"find":"samples","sort":{"_id":1}}',
    '{"aggregate":"samples","pipeline":[{"$sort":{"_id":1}}],"cursor":{}}',
  ])('%s follows its cursor to the end', async (text) => {
    const { output, rowCount } = await runCommandText(samples.scope, text);

    expect([rowCount, findNumber(output?.documents.at(-1), '_id'), output?.isTruncated]).toEqual([250, 250, false]);
  });

  test('extreme dates and a long decimal read exactly', async () => {
    await samples.login.admin.collection('contracts').insertOne({
      signed_at: new Date(-1),
      expires_at: new Date(253402300799999),
      fee: new Decimal128('1234567890123456789.10'),
    });

    const [contract] = await readAllPages(samples.database, {}, { ...SAMPLES, name: 'contracts' });

    expect(Array.from(contract?.values() ?? [], formatScalar).slice(1)).toEqual([
      '1969-12-31T23:59:59.999Z',
      '9999-12-31T23:59:59.999Z',
      '1234567890123456789.10',
    ]);
  });

  test('an edit keeps the types of the other fields', async () => {
    const stock = samples.login.admin.collection('stock');
    await stock.insertOne({ note: 'before', count: Long.fromInt(5) });
    const [original = new Map()] = await readAllPages(samples.database, {}, { ...SAMPLES, name: 'stock' });

    await saveDocument(
      { database: samples.database, collectionName: 'stock' },
      original,
      new Map(original).set('note', 'edited'),
    );

    expect(await stock.countDocuments({ note: 'edited', count: { $type: 'long' } })).toBe(1);
  });

  test('an edit detects a concurrent change', async () => {
    const target = { database: samples.database, collectionName: SAMPLES.name };
    await samples.admin.updateOne({ _id: 1 }, { $set: { note: 'theirs' } });

    const outcome = await saveDocument(target, parseDocument('{"_id": 1}'), parseDocument('{"note": "mine"}'));

    expect(outcome).toEqual({ status: 'changed', changes: [{ path: 'note', value: 'theirs', isOverwritten: true }] });
  });

  test.each(['admin', 'its own database'])(
    'a reader defined in %s logs in with a password of reserved characters',
    async (authSource) => {
      const login = await createTestDatabase('mongodb');
      const { database } = login;
      const credentials = { username: `reader_${database}`, password: 'p@ss:/%1' };
      const userDatabase = authSource === 'admin' ? connectMongodbAdmin({ ...login, database: 'admin' }) : login.admin;
      const roles = [{ role: 'read', db: database }];
      await userDatabase.command({ createUser: credentials.username, pwd: credentials.password, roles });
      registerCleanup(() => userDatabase.command({ dropUser: credentials.username }));
      await login.admin.createCollection(SAMPLES.name);

      const { session } = await openTestSession({ ...login, ...credentials }, { ...getOptions(), authDatabase: '' });

      expect(await listCollections({ executor: session.browse, name: database })).toEqual([SAMPLES]);
      expect(await listDatabaseNames(session.browse)).toEqual([database]);
    },
  );
});

describe('a replica set whose member advertises the address of a proxy', () => {
  const replicaSet = 'main';
  let login: TestDatabase<'mongodb'>;
  let advertisedProxy: TestProxy;

  beforeAll(async () => {
    const server = await startDatabaseServer('mongodb', { replicaSetName: replicaSet });
    advertisedProxy = await startProxy(server);
    login = await createTestDatabase('mongodb', { server });
    await login.admin.createCollection(SAMPLES.name);
    const { config } = await login.admin.admin().command({ replSetGetConfig: 1 });
    const members = [{ _id: 0, host: `${advertisedProxy.host}:${advertisedProxy.port}` }];
    await login.admin.admin().command({ replSetReconfig: { ...config, version: config.version + 1, members } });
  });

  /** Returns whether the insert went to the advertised address. */
  async function insertThroughProfile(marker: string, options: TestSessionOptions): Promise<boolean> {
    const { session } = await openTestSession(login, options);
    const text = JSON.stringify({ insert: SAMPLES.name, documents: [{ marker }] });
    await runCommandText({ session, databaseName: login.database }, text);
    expect(await login.admin.collection(SAMPLES.name).countDocuments({ marker })).toBe(1);
    return advertisedProxy.getSentBytes().includes(marker);
  }

  test('a tunnel profile never connects to the advertised address', async () => {
    advertisedProxy.clearStatistics();

    await insertThroughProfile('tunneled', { replicaSet, tunnel: getSharedServers().openssh });

    expect(advertisedProxy.getStatistics().connectionCount).toBe(0);
  });

  test('a profile that names the set discovers the member', async () => {
    expect(await insertThroughProfile('discovered', { replicaSet })).toBe(true);
  });

  test('a profile with one host and no set name stays on that host', async () => {
    expect(await insertThroughProfile('single-host', {})).toBe(false);
  });

  test('a profile with several hosts connects when the first is down', async () => {
    const options = { port: await findFreePort(), additionalHosts: `${login.host}:${login.port}` };

    expect(await insertThroughProfile('second-host', options)).toBe(true);
  });
});

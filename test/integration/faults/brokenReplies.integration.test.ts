import { createTestDatabase } from '../../servers/createTestDatabase';
import { SERVER_ENGINES, SQL_SERVER_ENGINES } from '../../servers/engines';
import { startProxy } from '../../servers/startProxy';
import { createTestEditor } from '../../setup/editor/createTestEditor';
import { openTestSession } from '../../setup/sessions/openTestSession';
import { createTransferClient } from '../../setup/transfer/createTransferClient';
import { openLedger } from './setup/openLedger';

/** Each is a complete frame of its protocol with invalid content, and the connection stays open after it. */
const MALFORMED_REPLIES = {
  postgresql: '21' + '00000004',
  mysql: '01000001' + 'ff',
  mariadb: '01000001' + 'ff',
  mongodb: '15000000' + '01000000' + '00000000' + 'dd070000' + '00000000' + '07',
  redis: Buffer.from('?\r\n').toString('hex'),
};

describe.each(SERVER_ENGINES)('%s: a malformed reply', (engine) => {
  async function readMalformedReply() {
    const { app, proxy, readEntries } = await openLedger(engine);
    const reply = Buffer.from(MALFORMED_REPLIES[engine], 'hex');
    proxy.setRequestTrigger({ pattern: /ledger/, shouldDeliver: false, reply });
    return { session: app.session, readEntries, error: await readEntries().catch((error: unknown) => error) };
  }

  test('takes the session offline with a protocol error', async () => {
    const { session, error } = await readMalformedReply();

    expect(error).toMatchObject({ code: 'protocol' });
    expect(session.state.getState().status).toBe('offline');
  });

  test('leaves the driver able to reconnect', async () => {
    const { session, readEntries } = await readMalformedReply();

    await session.reconnect();

    expect(await readEntries()).toEqual(['old']);
  });
});

test('a malformed reply to a write in the editor leaves its outcome unknown', async () => {
  const { app, proxy } = await openLedger('postgresql');
  proxy.setRequestTrigger({
    pattern: /second/,
    shouldDeliver: true,
    reply: Buffer.from(MALFORMED_REPLIES.postgresql, 'hex'),
  });

  const run = await createTestEditor(app.session).runScript("INSERT INTO ledger(entry) VALUES ('second')");

  expect(run?.failure?.consequence).toBe('outcomeUnknown');
});

test.each(SQL_SERVER_ENGINES)('%s: a reply that ends among the rows of an export leaves no file', async (engine) => {
  const database = await createTestDatabase(engine);
  const rows = Array.from({ length: 100 }, () => "(REPEAT('x', 60000))");
  await database.runSql('CREATE TABLE ledger(entry TEXT)', `INSERT INTO ledger VALUES ${rows.join(', ')}`);
  const proxy = await startProxy(database, { bitsPerSecond: 8_000_000 });
  const { exportTable, services } = createTransferClient(await openTestSession(database, { port: proxy.port }));

  const exportedText = exportTable('ledger', 'csv', { onProgress: proxy.resetConnections });

  await expect(exportedText).rejects.toMatchObject({ code: 'connectionLost' });
  expect(services.files.listCacheFileNames()).toEqual([]);
});

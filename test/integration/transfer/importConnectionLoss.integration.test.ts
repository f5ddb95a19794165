import { createTestDatabase } from '../../servers/createTestDatabase';
import { SQL_SERVER_ENGINES } from '../../servers/engines';
import { startProxy } from '../../servers/startProxy';
import { openTestSession } from '../../setup/sessions/openTestSession';
import { createTransferClient } from '../../setup/transfer/createTransferClient';

describe.each(SQL_SERVER_ENGINES)('%s', (engine) => {
  async function importWithResetAt(pattern: RegExp) {
    const database = await createTestDatabase(engine);
    await database.runSql('CREATE TABLE tags(name TEXT)');
    const proxy = await startProxy(database);
    const { importCsv } = createTransferClient(await openTestSession(database, { port: proxy.port }));
    proxy.setRequestTrigger({ pattern, shouldDeliver: true, action: proxy.resetConnections });
    return { database, report: await importCsv('tags', 'name\nfirst tag\nlast tag') };
  }

  test('a connection lost among the inserts leaves the table unchanged', async () => {
    const { database, report } = await importWithResetAt(/last tag/);

    expect(report).toMatchObject({ outcome: 'rolledBack', insertedRowCount: 0, error: { code: 'connectionLost' } });
    expect(await database.runSql('SELECT * FROM tags')).toEqual([]);
  });

  test('a connection lost during COMMIT is reported as an unknown outcome', async () => {
    const { report } = await importWithResetAt(/\bCOMMIT/);

    expect(report.outcome).toBe('unknown');
  });
});

import { createTestDatabase } from '../../servers/createTestDatabase';
import { startProxy } from '../../servers/startProxy';
import { openTestSession } from '../../setup/sessions/openTestSession';
import { ENGINE_FAMILIES } from './setup/engineFamilies';

const ENTRIES = Array.from({ length: 20_000 }, () => 'x'.repeat(1000));

async function createLargeCollection() {
  const login = await createTestDatabase('mongodb');
  await login.admin.collection('ledger').insertMany(ENTRIES.map((entry) => ({ entry })));
  return login;
}

async function createLargeList() {
  const login = await createTestDatabase('redis');
  await login.runCommand('RPUSH', 'ledger', ...ENTRIES);
  return login;
}

test.each([
  { engine: 'mongodb', createLedger: createLargeCollection, laterPagePattern: /getMore/ },
  { engine: 'redis', createLedger: createLargeList, laterPagePattern: /ledger\r\n\$4\r\n\d{4}/ },
] as const)('$engine: a connection lost between two pages of an export leaves no file', async (scenario) => {
  const login = await scenario.createLedger();
  const proxy = await startProxy(login);
  const app = await openTestSession(login, { port: proxy.port });
  const exportLedger = await ENGINE_FAMILIES[scenario.engine].exportOperation.prepare(app);
  proxy.setRequestTrigger({ pattern: scenario.laterPagePattern, shouldDeliver: false, action: proxy.stopListening });

  await expect(exportLedger()).rejects.toMatchObject({ code: 'connectionLost' });

  expect(app.services.files.listCacheFileNames()).toEqual([]);
});

import { COLLECTIONS } from '../../../../src/engines/redis/collections/collections';
import { createMemberSource } from '../../../../src/features/redis/exportSources';
import { createTestDatabase } from '../../../servers/createTestDatabase';
import { createRedisClient } from '../../../setup/redis/openRedisSession';
import type { TestSession } from '../../../setup/sessions/openTestSession';
import { exportLedger } from './exportLedger';
import { type EngineFamily, getRunReport, type Operation, UNKNOWN_WRITE_MESSAGE } from './Ledger';

async function readEntries(app: TestSession): Promise<unknown> {
  return (await createRedisClient(app).listMembers('ledger')).map(({ value }) => value);
}

function prepareTransaction(lastLine: string): Operation['prepare'] {
  return async (app) => {
    const { runLine } = createRedisClient(app);
    for (const line of ['MULTI', 'LSET ledger 0 first', 'RPUSH ledger second']) await runLine(line);
    return async () => getRunReport(app.session, await runLine(lastLine));
  };
}

export const redisFamily: EngineFamily = {
  readEntries,
  async createLedger(server, index) {
    const login = await createTestDatabase('redis', { server, name: String(index) });
    await login.runCommand('RPUSH', 'ledger', 'old');
    return { login, readStoredEntries: () => login.runCommand('LRANGE', 'ledger', 0, -1) };
  },
  operations: [
    { name: 'a read', pattern: /LRANGE/, prepare: async (app) => async () => void (await readEntries(app)) },
    {
      name: 'adding a member',
      pattern: /second/,
      prepare: async (app) => () =>
        COLLECTIONS.list.addMember({ connection: app.session.browse, key: 'ledger' }, { label: '', value: 'second' }),
      expectedMessage: UNKNOWN_WRITE_MESSAGE,
      entriesAfterDelivery: ['old', 'second'],
    },
    {
      name: 'a transaction in the Command tab',
      pattern: /third/,
      prepare: prepareTransaction('RPUSH ledger third'),
      expectedOutcome: 'rolledBack',
    },
    {
      name: 'the EXEC of a transaction',
      pattern: /EXEC/,
      prepare: prepareTransaction('EXEC'),
      expectedOutcome: 'unknown',
      entriesAfterDelivery: ['first', 'second'],
    },
  ],
  exportOperation: {
    name: 'an export',
    pattern: /LRANGE/,
    async prepare(app) {
      const details = await createRedisClient(app).describeCollection('ledger');
      return () => exportLedger(app.services.files, createMemberSource(app.session.browse, details, null, []));
    },
  },
};

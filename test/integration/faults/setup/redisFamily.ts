import { type DraftContent, NEW_KEY_CONTENT } from '../../../../src/features/redis/edit/draftText';
import { writeDraft } from '../../../../src/features/redis/edit/writeDraft';
import { createMemberSource } from '../../../../src/features/redis/exportSources';
import { createTestDatabase } from '../../../servers/createTestDatabase';
import { createRedisClient } from '../../../setup/redis/openRedisSession';
import type { TestSession } from '../../../setup/sessions/openTestSession';
import type { EngineFamily, Operation } from './EngineFamily';
import { UNKNOWN_WRITE_MESSAGE } from './expectedMessages';
import { exportLedger } from './exportLedger';
import { getRunReport } from './getRunReport';

const MEMBER_DRAFT: DraftContent = {
  ...NEW_KEY_CONTENT,
  type: 'list',
  isNewKey: false,
  keyText: 'ledger',
  valueText: 'second',
};

async function readEntries(app: TestSession): Promise<unknown> {
  return (await createRedisClient(app).listMembers('ledger')).map(({ value }) => value);
}

function prepareSave(draft: DraftContent): Operation['prepare'] {
  return async (app) => () =>
    app.session.browse.runExclusive((connection) => writeDraft({ connection, key: 'ledger' }, draft));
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
  storeUnsavedEdits({ session, stores }) {
    const databaseIndex = Number(session.state.getState().database);
    stores.redisDrafts.save({ ...MEMBER_DRAFT, id: 'draft', profileId: session.profile.id, databaseIndex });
  },
  operations: [
    { name: 'a read', pattern: /LRANGE/, prepare: async (app) => async () => void (await readEntries(app)) },
    {
      name: 'adding a member',
      pattern: /second/,
      prepare: prepareSave(MEMBER_DRAFT),
      expectedMessage: UNKNOWN_WRITE_MESSAGE,
      entriesAfterDelivery: ['old', 'second'],
    },
    {
      name: 'changing a member',
      pattern: /second/,
      prepare: prepareSave({ ...MEMBER_DRAFT, original: { label: '0', value: 'old' } }),
      expectedMessage: UNKNOWN_WRITE_MESSAGE,
      entriesAfterDelivery: ['second'],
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

import { insertDocument, saveDocument } from '../../../../src/engines/mongodb/edit/writeDocument';
import { findString } from '../../../../src/engines/mongodb/json/JsonValue';
import { getFormatSource } from '../../../../src/features/export/ExportSource';
import { createCollectionStream } from '../../../../src/features/mongodb/browse/createCollectionStream';
import { createDocumentSource } from '../../../../src/features/mongodb/documents/createDocumentSource';
import { getBrowseDatabase, type MongodbScope } from '../../../../src/features/mongodb/MongodbScope';
import { createTestDatabase } from '../../../servers/createTestDatabase';
import { FIRST_PAGE_REQUEST, readAllPages, SAMPLES } from '../../../setup/mongodb/openTestCollection';
import { runCommandText } from '../../../setup/mongodb/runCommandText';
import type { TestSession } from '../../../setup/sessions/openTestSession';
import type { EngineFamily } from './EngineFamily';
import { UNKNOWN_WRITE_MESSAGE } from './expectedMessages';
import { exportLedger } from './exportLedger';
import { getRunReport } from './getRunReport';

const LEDGER = { ...SAMPLES, name: 'ledger' };

const getScope = ({ session }: TestSession): MongodbScope => ({
  session,
  databaseName: session.state.getState().database,
});
const getTarget = (app: TestSession) => ({ database: getBrowseDatabase(getScope(app)), collectionName: LEDGER.name });
const createDocument = (_id: string, entry: string) => new Map(Object.entries({ _id, entry }));

async function readEntries(app: TestSession): Promise<unknown> {
  const documents = await readAllPages(getBrowseDatabase(getScope(app)), {}, LEDGER);
  return documents.map((document) => findString(document, 'entry'));
}

export const mongodbFamily: EngineFamily = {
  readEntries,
  async createLedger(server) {
    const login = await createTestDatabase('mongodb', { server });
    const ledger = login.admin.collection<{ _id: string; entry: string }>(LEDGER.name);
    await ledger.insertOne({ _id: 'a', entry: 'old' });
    return { login, readStoredEntries: async () => (await ledger.find().toArray()).map(({ entry }) => entry) };
  },
  storeUnsavedEdits(app) {
    app.stores.documentDrafts.save({
      id: 'draft',
      profileId: app.session.profile.id,
      databaseName: getScope(app).databaseName,
      collectionName: LEDGER.name,
      originalJson: '{"_id":"a","entry":"old"}',
      path: ['entry'],
      text: 'second',
    });
  },
  operations: [
    { name: 'a read', pattern: /ledger/, prepare: async (app) => async () => void (await readEntries(app)) },
    {
      name: 'saving a document',
      pattern: /second/,
      prepare: async (app) => async () =>
        void (await saveDocument(getTarget(app), createDocument('a', 'old'), createDocument('a', 'second'))),
      expectedMessage: UNKNOWN_WRITE_MESSAGE,
      entriesAfterDelivery: ['second'],
    },
    {
      name: 'inserting a document',
      pattern: /second/,
      prepare: async (app) => () => insertDocument(getTarget(app), createDocument('b', 'second')),
      expectedMessage: UNKNOWN_WRITE_MESSAGE,
      entriesAfterDelivery: ['old', 'second'],
    },
    {
      name: 'a write in the Command tab',
      pattern: /second/,
      prepare: async (app) => async () =>
        getRunReport(
          app.session,
          await runCommandText(getScope(app), '{"insert": "ledger", "documents": [{"entry": "second"}]}'),
        ),
      expectedOutcome: 'unknown',
      entriesAfterDelivery: ['old', 'second'],
    },
  ],
  exportOperation: {
    name: 'an export',
    pattern: /ledger/,
    async prepare(app) {
      const stream = createCollectionStream(getScope(app), LEDGER, FIRST_PAGE_REQUEST);
      return () => exportLedger(app.services.files, getFormatSource(createDocumentSource([], { stream }), 'csv'));
    },
  },
};

import { runExport } from '../../../../src/features/export/runExport';
import { commitTransaction } from '../../../../src/sessions/commitTransaction';
import { createTestDatabase } from '../../../servers/createTestDatabase';
import type { SqlServerEngine } from '../../../servers/engines';
import { TestTable } from '../../../setup/data-grid/TestTable';
import { createTestEditor } from '../../../setup/editor/createTestEditor';
import { createTransferClient } from '../../../setup/transfer/createTransferClient';
import type { EngineFamily, Operation } from './EngineFamily';
import { getRunReport } from './getRunReport';

const OPEN_TRANSACTION_SCRIPT = "BEGIN; UPDATE ledger SET entry = 'first'; INSERT INTO ledger(entry) VALUES ('second')";
const TRANSACTION_SCRIPT = `${OPEN_TRANSACTION_SCRIPT}; COMMIT`;

const prepareGridCommit: Operation['prepare'] = async (app) => {
  const table = await TestTable.open(app, 'ledger');
  return () => table.commitEdits();
};

function prepareScript(script: string): Operation['prepare'] {
  return async ({ session }) =>
    async () =>
      getRunReport(session, await createTestEditor(session).runScript(script));
}

const prepareImport: Operation['prepare'] = async (app) => () =>
  createTransferClient(app).importCsv('ledger', 'entry\nfirst\nsecond');

const OPERATIONS: Operation[] = [
  {
    name: 'a read',
    pattern: /ledger/,
    async prepare(app) {
      const table = await TestTable.open(app, 'ledger');
      return async () => void (await table.readPage());
    },
  },
  {
    name: 'the edits of a grid commit',
    pattern: /second/,
    prepare: prepareGridCommit,
    expectedOutcome: 'rolledBack',
  },
  {
    name: 'the COMMIT of a grid commit',
    pattern: /COMMIT/,
    prepare: prepareGridCommit,
    expectedOutcome: 'unknown',
    expectedMarkedEditCount: 2,
    entriesAfterDelivery: ['first', 'second'],
  },
  {
    name: 'an editor transaction',
    pattern: /second/,
    prepare: prepareScript(TRANSACTION_SCRIPT),
    expectedOutcome: 'rolledBack',
  },
  {
    name: 'the COMMIT of an editor transaction',
    pattern: /COMMIT/,
    prepare: prepareScript(TRANSACTION_SCRIPT),
    expectedOutcome: 'unknown',
    entriesAfterDelivery: ['first', 'second'],
  },
  {
    name: 'the editor’s Commit action',
    pattern: /COMMIT/,
    async prepare({ session }) {
      await createTestEditor(session).runScript(OPEN_TRANSACTION_SCRIPT);
      return () => commitTransaction(session.editor);
    },
    expectedOutcome: 'unknown',
    entriesAfterDelivery: ['first', 'second'],
  },
  { name: 'an import', pattern: /second/, prepare: prepareImport, expectedOutcome: 'rolledBack' },
  {
    name: 'the COMMIT of an import',
    pattern: /COMMIT/,
    prepare: prepareImport,
    expectedOutcome: 'unknown',
    entriesAfterDelivery: ['old', 'first', 'second'],
  },
];

const EXPORT_OPERATION: Operation = {
  name: 'an export',
  // PostgreSQL also gets the SELECT inside a COPY, in the same request.
  pattern: /(?<!COPY \()SELECT [^\0]*ledger/,
  async prepare(app) {
    const request = await createTransferClient(app).planTableExport('ledger', 'csv');
    return async () => void (await runExport(app.services.files, request));
  },
};

export function createSqlFamily(engine: SqlServerEngine): EngineFamily {
  const sleepSql = `SELECT ${engine === 'postgresql' ? 'pg_sleep' : 'sleep'}(60) FROM ledger`;
  return {
    operations: [
      ...OPERATIONS,
      { name: 'a long query', pattern: /sleep\(60\)/, isSlow: true, prepare: prepareScript(sleepSql) },
    ],
    exportOperation: EXPORT_OPERATION,
    async createLedger(server) {
      const login = await createTestDatabase(engine, { server });
      await login.runSql(
        'CREATE TABLE ledger(id SERIAL PRIMARY KEY, entry TEXT)',
        "INSERT INTO ledger(entry) VALUES ('old')",
      );
      return {
        login,
        readStoredEntries: async () => (await login.runSql('SELECT entry FROM ledger ORDER BY id')).flat(),
      };
    },
    async storeUnsavedEdits(app) {
      const table = await TestTable.open(app, 'ledger');
      await table.editCell(0, 'entry', 'first');
      table.addRow({ entry: 'second' });
    },
    async readEntries(app) {
      const table = await TestTable.open(app, 'ledger');
      return (await table.readTexts()).map(([, entry]) => entry);
    },
  };
}

import type { RowChunk } from '../../modules/database-driver/src';
import { createSqliteDatabase } from '../../test/setup/createSqliteDatabase';
import { openTestSession } from '../../test/setup/sessions/openTestSession';
import { queryWithHiddenStatements } from './queryWithHiddenStatements';

const HIDDEN_STATEMENTS = {
  setupSql: ["SELECT 'setup'"],
  getBeforeSql: () => ["SELECT 'before'"],
  afterSql: ["SELECT 'after'"],
};

test('hidden statements do not appear in the batch’s results, rows or errors', async () => {
  const { session } = await openTestSession(await createSqliteDatabase());
  const statements = [{ sql: "SELECT 'a'" }, { sql: 'SELECT missing' }];
  const chunks: RowChunk[] = [];

  const outcome = await queryWithHiddenStatements(session.browse, statements, HIDDEN_STATEMENTS, {
    onRows: (chunk) => void chunks.push(chunk),
  });

  expect(chunks).toMatchObject([{ statementIndex: 0, resultIndex: 0, rows: [['a']] }]);
  expect(outcome.results).toMatchObject([{ statementIndex: 0 }]);
  expect(outcome.errors).toMatchObject([{ statementIndex: 1, message: expect.stringContaining('missing') }]);
});

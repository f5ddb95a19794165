import { createSqliteDatabase } from '../../../../test/setup/createSqliteDatabase';
import { openTestSession } from '../../../../test/setup/sessions/openTestSession';
import { classifyStatement } from '../../../engines/sql/syntax/classifyStatement';
import { sqliteSyntax } from '../../../engines/sqlite/sqliteSyntax';
import { explainStatement } from './explainStatement';

test('a plan that is queued behind a BEGIN leaves that transaction open', async () => {
  const { session } = await openTestSession(await createSqliteDatabase());
  const statement = { sql: 'SELECT 1', start: 0, end: 8, lexer: sqliteSyntax.lexer };

  await Promise.all([
    session.editor.query([{ sql: 'BEGIN' }]),
    explainStatement(session, { ...statement, ...classifyStatement(statement.sql, sqliteSyntax) }, 'explain'),
  ]);

  expect(session.editor.transaction.getState().status).toBe('open');
});

import { describeFailureWithoutRows } from '../../../src/features/query-editor/run/redactErrors';
import { createTestDatabase } from '../../servers/createTestDatabase';
import { createTestEditor } from '../../setup/editor/createTestEditor';
import { openTestSession } from '../../setup/sessions/openTestSession';

test.each([
  ['postgresql', 'SELECT email::int FROM people', 'ann@example.com', '22P02'],
  ['postgresql', 'SELECT host(inet_server_addr())::int', '127.0.0.1', '22P02'],
  ['postgresql', 'DO $$ BEGIN EXECUTE (SELECT email FROM people); END $$', 'ann', '42601'],
  ['mysql', 'INSERT INTO people SELECT email FROM people', 'ann@example.com', '1062'],
  ['mariadb', 'SELECT email INTO @text FROM people; EXECUTE IMMEDIATE @text', 'ann@example.com', '1064'],
  ['sqlite', "SELECT json_extract('{}', email) FROM people", 'ann@example.com', '1'],
] as const)('on %s, Ask AI on "%s" leaves out %s', async (engine, sql, privateText, expected) => {
  const database = await createTestDatabase(engine);
  await database.runSql(
    'CREATE TABLE people (email varchar(50) PRIMARY KEY)',
    "INSERT INTO people VALUES ('ann@example.com')",
  );
  const { session } = await openTestSession(database);

  const failure = (await createTestEditor(session).runScript(sql))?.failure;

  expect(failure?.error).toMatchObject({ message: expect.stringContaining(privateText) });
  expect(failure && describeFailureWithoutRows(failure, sql)).toBe(expected);
});

import { createTestDatabase } from '../../servers/createTestDatabase';
import { SQL_ENGINES, SQL_SERVER_ENGINES, type SqlServerEngine } from '../../servers/engines';
import { startProxy } from '../../servers/startProxy';
import { createTestTable } from '../../setup/data-grid/createTestTable';
import { TestTable } from '../../setup/data-grid/TestTable';
import { openTestSession } from '../../setup/sessions/openTestSession';
import { queryRows } from '../../setup/sessions/queryRows';
import { waitUntil } from '../../setup/waitUntil';

const TASKS = [
  'CREATE TABLE tasks(id INT PRIMARY KEY, title VARCHAR(9), note VARCHAR(9))',
  "INSERT INTO tasks VALUES (1,'old',NULL),(2,'other',NULL)",
];
const SELECT_TITLES = 'SELECT title FROM tasks ORDER BY id';

describe.each(SQL_ENGINES)('%s', (engine) => {
  async function queueTwoEdits() {
    const fixture = await createTestTable(engine, 'tasks', TASKS);
    await fixture.table.editCell(1, 'title', 'second');
    await fixture.table.editCell(0, 'title', 'new');
    return fixture;
  }

  test.each(['OLD', 'old '])('a concurrent change to %j rolls everything back and keeps the edits', async (value) => {
    const { table, database } = await queueTwoEdits();
    await database.runSql(`UPDATE tasks SET title = '${value}' WHERE id = 1`);

    const { failures } = await table.commitEdits();

    expect(failures).toMatchObject([{ kind: 'conflict', currentValues: [{ columnName: 'title', value }] }]);
    expect(await database.runSql(SELECT_TITLES)).toEqual([[value], ['other']]);
    expect(table.queue.listEdits()).toHaveLength(2);
  });

  test('a concurrent change to another column is no conflict and is kept', async () => {
    const { table, database } = await queueTwoEdits();
    await database.runSql("UPDATE tasks SET note = 'theirs'");

    await table.commitEdits();

    expect(await database.runSql('SELECT * FROM tasks WHERE id = 1')).toEqual([['1', 'new', 'theirs']]);
  });

  test('a row that was deleted meanwhile rolls everything back', async () => {
    const { table, database } = await queueTwoEdits();
    await database.runSql('DELETE FROM tasks WHERE id = 1');

    const { failures } = await table.commitEdits();

    expect(failures).toMatchObject([{ kind: 'rowCountMismatch', rowCount: 0 }]);
    expect(await database.runSql(SELECT_TITLES)).toEqual([['other']]);
  });

  test('a row that changed since it was read is not deleted', async () => {
    const { table, database } = await createTestTable(engine, 'tasks', TASKS);
    await table.deleteRow(0);
    await database.runSql("UPDATE tasks SET note = 'theirs'");

    const { failures } = await table.commitEdits();

    expect(failures).toMatchObject([{ kind: 'conflict', currentValues: [{ columnName: 'note', value: 'theirs' }] }]);
    expect(await database.runSql(SELECT_TITLES)).toEqual([['old'], ['other']]);
  });

  test('a failing statement names its edit and rolls back the ones before it', async () => {
    const { table, database } = await queueTwoEdits();
    table.addRow({ id: '1' });

    const { failures } = await table.commitEdits();

    expect(failures).toMatchObject([{ kind: 'statementFailed', editId: table.queue.listEdits()[2]?.id }]);
    expect(await database.runSql(SELECT_TITLES)).toEqual([['old'], ['other']]);
  });
});

test('postgresql detects a conflict in types that have no equality or an inexact one', async () => {
  const { table, database } = await createTestTable('postgresql', 'shapes', [
    'CREATE TABLE shapes(id int PRIMARY KEY, body json, center point, area numeric, ratio float8)',
    `INSERT INTO shapes VALUES (1, '{"a":1}', '(1,2)', 1.5, 0.3)`,
  ]);
  await table.deleteRow(0);
  await database.runSql(
    `UPDATE shapes SET body = '{"a": 1}', center = '(1,3)', area = 1.50, ratio = 0.1::float8 + 0.2::float8`,
  );

  const { failures } = await table.commitEdits();

  const currentValues = ['{"a": 1}', '(1,3)', '1.50', '0.30000000000000004'].map((value) => ({ value }));
  expect(failures).toMatchObject([{ kind: 'conflict', currentValues }]);
});

test.each(['postgresql', 'sqlite'] as const)(
  '%s keeps the edits when a deferred constraint fails COMMIT',
  async (engine) => {
    const { table } = await createTestTable(engine, 'nodes', [
      'CREATE TABLE nodes(id INT PRIMARY KEY, parent_id INT REFERENCES nodes DEFERRABLE INITIALLY DEFERRED)',
    ]);
    table.addRow({ id: '1', parent_id: '9' });

    expect(await table.commitEdits()).toMatchObject({ outcome: 'rolledBack', error: { code: 'server' } });
    expect(table.queue.listEdits()).toMatchObject([{ isOutcomeUnknown: false }]);
    expect(await table.readTexts()).toEqual([]);
  },
);

test('cancelling a commit that waits for a lock writes nothing', async () => {
  const { table, database } = await createTestTable('postgresql', 'tasks', TASKS);
  const controller = new AbortController();
  await table.editCell(0, 'title', 'new');
  await database.runSql('BEGIN', 'SELECT FROM tasks FOR UPDATE');

  const report = table.commitEdits(controller.signal);
  await waitUntil(
    async () =>
      (await database.runSql('SELECT 1 FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))')).length > 0,
  );
  controller.abort();

  expect(await report).toMatchObject({ outcome: 'rolledBack' });
  expect(await database.runSql('COMMIT', SELECT_TITLES)).toEqual([['old'], ['other']]);
});

describe.each(['mysql', 'mariadb'] as const)('%s', (engine) => {
  const MYISAM_TASKS = [...TASKS, 'ALTER TABLE tasks ENGINE = MyISAM'];

  test('a value that a server without strict mode alters is rolled back', async () => {
    const { table, database, session } = await createTestTable(engine, 'tasks', [
      ...TASKS,
      'ALTER TABLE tasks CONVERT TO CHARACTER SET latin1',
    ]);
    await queryRows(session.browse, "SET sql_mode = ''");
    await table.editCell(0, 'title', '東京');

    const { failures } = await table.commitEdits();

    expect(failures).toMatchObject([{ kind: 'valueAltered' }]);
    expect(await database.runSql(SELECT_TITLES)).toEqual([['old'], ['other']]);
  });

  test('a conflict in a MyISAM table is found before anything is written', async () => {
    const { table, database } = await createTestTable(engine, 'tasks', MYISAM_TASKS);
    await table.editCell(0, 'title', 'new');
    await database.runSql("UPDATE tasks SET title = 'theirs' WHERE id = 1");

    await table.commitEdits();

    expect(table.definition.canRollBack).toBe(false);
    expect(await database.runSql(SELECT_TITLES)).toEqual([['theirs'], ['other']]);
  });

  test('after a failure in a MyISAM table only the unwritten edits stay pending', async () => {
    const { table } = await createTestTable(engine, 'tasks', MYISAM_TASKS);
    table.addRow({ id: '3' });
    table.addRow({ id: '1' });

    const { writtenEdits } = await table.commitEdits();

    expect(writtenEdits).toHaveLength(1);
    expect(table.queue.listEdits()).toMatchObject([{ newValues: [{ value: '1' }], isOutcomeUnknown: false }]);
  });
});

async function queueEditThroughProxy(engine: SqlServerEngine) {
  const database = await createTestDatabase(engine);
  await database.runSql(...TASKS);
  const proxy = await startProxy(database);
  const testSession = await openTestSession(database, { port: proxy.port });
  const table = await TestTable.open(testSession, 'tasks');
  await table.editCell(0, 'title', 'new');
  return { database, proxy, table, session: testSession.session };
}

describe.each(SQL_SERVER_ENGINES)('%s', (engine) => {
  describe('a commit without a connection', () => {
    async function commitWithoutConnection() {
      const fixture = await queueEditThroughProxy(engine);
      await fixture.proxy.stopListening();
      const report = await fixture.table.commitEdits();
      await fixture.proxy.resume();
      return { ...fixture, report };
    }

    test('reports the lost connection', async () => {
      const { report, session } = await commitWithoutConnection();

      expect(report).toMatchObject({
        outcome: 'rolledBack',
        error: { code: expect.stringMatching(/^(connectionLost|notConnected)$/) },
      });
      expect(session.state.getState().status).toBe('offline');
    });

    test('is not repeated by a reconnect', async () => {
      const { database, session } = await commitWithoutConnection();

      await session.reconnect();

      expect(await database.runSql(SELECT_TITLES)).toEqual([['old'], ['other']]);
    });

    test('keeps the edit for the next commit', async () => {
      const { database, table, session } = await commitWithoutConnection();
      await session.reconnect();

      await table.commitEdits();

      expect(await database.runSql(SELECT_TITLES)).toEqual([['new'], ['other']]);
    });
  });

  test('a connection that ends before COMMIT is answered leaves the outcome unknown', async () => {
    const { proxy, table } = await queueEditThroughProxy(engine);
    proxy.setRequestTrigger({ pattern: /COMMIT/, shouldDeliver: true, action: proxy.resetConnections });

    expect(await table.commitEdits()).toMatchObject({ outcome: 'unknown' });
    expect(table.queue.listEdits()).toMatchObject([{ isOutcomeUnknown: true }]);
  });
});

import { createTestDatabase } from '../../servers/createTestDatabase';
import { openLedgerEditor } from '../../setup/editor/openLedgerEditor';

describe.each(['mysql', 'mariadb'] as const)('%s on production', (engine) => {
  let editor: Awaited<ReturnType<typeof openLedgerEditor>>;

  beforeAll(async () => {
    const archive = await createTestDatabase(engine);
    await archive.runSql('CREATE TABLE `Old``Visits` (id INT) ENGINE = MyISAM');
    editor = await openLedgerEditor(engine, { environment: 'production' });
    await editor.database.runSql(
      'CREATE TABLE visits (id INT) ENGINE = MyISAM',
      'CREATE VIEW recent AS SELECT id, id AS recent FROM visits',
      'CREATE VIEW latest AS SELECT id FROM recent',
      `CREATE VIEW archived AS SELECT id, 'it''s' AS note FROM ${archive.database}.\`Old\`\`Visits\``,
      'CREATE VIEW totals AS SELECT count(*) AS id FROM visits',
      'CREATE VIEW entries AS SELECT id FROM ledger',
    );
  });

  test.each([
    ['a view', 'UPDATE recent SET id = 2 WHERE id = 1'],
    ['a view of a view', 'INSERT INTO latest VALUES (1)'],
    ['a view of another schema', 'DELETE FROM archived WHERE id = 1'],
  ])('asks before a MyISAM write through %s', async (_, sql) => {
    expect(await editor.runScript(sql, { shouldConfirm: false })).toBeNull();
  });

  test.each([
    ['through a view', 'INSERT INTO entries VALUES (3)'],
    ['that reads an aggregate view of a MyISAM table', 'INSERT INTO ledger SELECT id FROM totals'],
  ])('does not ask before an InnoDB write %s', async (_, sql) => {
    const run = await editor.runScript(`${sql}; ROLLBACK`, { shouldConfirm: false });

    expect(run?.rowCount).toBe(1);
  });
});

import { SQL_ENGINES } from '../../servers/engines';
import { getMarkedText, getOutput, getResultRows } from '../../setup/editor/createTestEditor';
import { type LedgerEditor, openLedgerEditor } from '../../setup/editor/openLedgerEditor';

describe.each(SQL_ENGINES)('%s', (engine) => {
  test('reports the affected rows of each statement', async () => {
    const editor = await openLedgerEditor(engine);

    const run = await editor.runScript('INSERT INTO ledger VALUES (3); DELETE FROM ledger WHERE id < 3');

    expect(getOutput(run).results.map((result) => result.affectedRowCount)).toEqual([1, 2]);
  });

  test('stops at the first error and keeps the statements before it', async () => {
    const editor = await openLedgerEditor(engine);

    await editor.runScript(
      'INSERT INTO ledger VALUES (3); INSERT INTO ledger VALUES (1); INSERT INTO ledger VALUES (4)',
    );

    expect(await editor.readCommittedIds()).toEqual(['1', '2', '3']);
  });

  test('sends no part of a script that has an unterminated string', async () => {
    const editor = await openLedgerEditor(engine);

    const run = await editor.runScript("INSERT INTO ledger VALUES (3); SELECT 'open");

    expect(run?.failure?.error).toMatchObject({ code: 'unterminatedString' });
    expect(await editor.readCommittedIds()).toEqual(['1', '2']);
  });

  test('runs no part of a script with a write on a read-only profile', async () => {
    const editor = await openLedgerEditor(engine, { isReadOnly: true });

    const run = await editor.runScript('SELECT 1; /* cleanup */ delete from ledger;');

    expect(run?.failure?.error).toMatchObject({ code: 'readOnlyProfile' });
    expect(run?.output).toBeUndefined();
  });

  describe('on one connection', () => {
    let editor: LedgerEditor;
    beforeAll(async () => {
      editor = await openLedgerEditor(engine);
    });

    test.each([
      ["SELECT 1;\nSELECT '😀é', totl FROM ledger", 'totl'],
      ["SELECT '😀é'\nFROM ledger WHERE ORDER id", 'ORDER'],
      ["SELECT 'a\nb'\nFROM ledger WHERE ORDER id", 'ORDER'],
      ['SELECT id FROM ledgr', 'ledgr'],
    ])('marks the error of %j at %s', async (text, expected) => {
      expect(getMarkedText(await editor.runScript(text))).toBe(expected);
    });

    test.each([
      [100, false],
      [101, true],
    ])('caps the square of %i rows at 10,000 with isTruncated %s', async (count, isTruncated) => {
      const numbers = `WITH RECURSIVE s (n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM s WHERE n < ${count})`;

      const run = await editor.runScript(`${numbers} SELECT a.n FROM s a, s b`);

      expect(run).toMatchObject({ rowCount: 10_000, output: { results: [{ isTruncated }] } });
    });
  });
});

describe('PostgreSQL', () => {
  test('dollar quotes, nested comments and both string forms move no statement boundary', async () => {
    const editor = await openLedgerEditor('postgresql');

    const run = await editor.runScript(
      String.raw`CREATE FUNCTION get_text() RETURNS text LANGUAGE plpgsql AS $fn$ BEGIN RETURN $$a;b$$; END; $fn$; /* outer /* inner; */ it's; */ SELECT get_text() AS col$1$, E'c\';d', 'e\';`,
    );

    expect(getResultRows(run)).toEqual([[], [['a;b', "c';d", 'e\\']]]);
  });

  test('loads the data block of COPY FROM stdin', async () => {
    const editor = await openLedgerEditor('postgresql');

    await editor.runScript('COPY ledger (id) FROM stdin;\n3\n4\n\\.\nINSERT INTO ledger VALUES (5);');

    expect(await editor.readCommittedIds()).toEqual(['1', '2', '3', '4', '5']);
  });

  test('shows the notices of a statement', async () => {
    const editor = await openLedgerEditor('postgresql');

    const run = await editor.runScript("DO $$ BEGIN RAISE NOTICE 'step 1'; END $$");

    expect(getOutput(run).results[0]?.notices).toEqual(['NOTICE: step 1']);
  });

  test('follows standard_conforming_strings from an earlier run', async () => {
    const editor = await openLedgerEditor('postgresql');
    await editor.runScript('SET standard_conforming_strings = off');

    expect(getResultRows(await editor.runScript(String.raw`SELECT 'a\';b'`))).toEqual([[["a';b"]]]);
  });
});

describe.each(['mysql', 'mariadb'] as const)('%s only', (engine) => {
  const PROCEDURE_SCRIPT = `DELIMITER $$
CREATE PROCEDURE list_values() BEGIN SELECT 'a;b' AS first_value_text; SELECT 2 AS second_number; END$$
DELIMITER ;
# it's a comment;
CALL list_values();`;

  test('consumes DELIMITER and shows both result sets of a CALL', async () => {
    const editor = await openLedgerEditor(engine);

    expect(getResultRows(await editor.runScript(PROCEDURE_SCRIPT))).toEqual([[], [['a;b']], [['2']]]);
  });

  test('leaves no result of a CALL for the next run', async () => {
    const editor = await openLedgerEditor(engine);
    await editor.runScript(PROCEDURE_SCRIPT);

    expect(getResultRows(await editor.runScript('SELECT 3'))).toEqual([[['3']]]);
  });

  test('follows NO_BACKSLASH_ESCAPES from an earlier run', async () => {
    const editor = await openLedgerEditor(engine);
    await editor.runScript("SET sql_mode = CONCAT(@@sql_mode, ',NO_BACKSLASH_ESCAPES')");

    expect(getResultRows(await editor.runScript(String.raw`SELECT 'C:\'; SELECT 2`))).toEqual([[['C:\\']], [['2']]]);
  });

  test.each([
    'UPDATE ledger SET id = id + 10; SELECT ROW_COUNT()',
    'SELECT SQL_CALC_FOUND_ROWS id FROM ledger LIMIT 1; SELECT FOUND_ROWS()',
  ])('counts the rows of the previous statement in %s', async (text) => {
    const editor = await openLedgerEditor(engine);

    expect(getResultRows(await editor.runScript(text))[1]).toEqual([['2']]);
  });

  test.each(['INSERT IGNORE INTO ledger VALUES (1)', "SELECT CAST('x' AS SIGNED)"])(
    'SHOW WARNINGS lists the warning of %s',
    async (sql) => {
      const editor = await openLedgerEditor(engine);
      await editor.runScript(sql);

      expect(getResultRows(await editor.runScript('SHOW WARNINGS'))[0]).toHaveLength(1);
    },
  );

  test('shows the warnings of a statement', async () => {
    const editor = await openLedgerEditor(engine);

    const run = await editor.runScript('CREATE TABLE IF NOT EXISTS ledger (id INT)');

    expect(getOutput(run).results[0]?.notices).toEqual([expect.stringContaining('already exists')]);
  });
});

test('SQLite keeps a trigger body whole and ignores a trailing comment', async () => {
  const editor = await openLedgerEditor('sqlite');

  const run = await editor.runScript(
    "CREATE TABLE scores(points INT); CREATE TABLE audit(entry TEXT); CREATE TRIGGER log_score AFTER INSERT ON scores BEGIN INSERT INTO audit SELECT CASE WHEN new.points>5 THEN 'high;' ELSE 'low' END; INSERT INTO audit VALUES ('done'); END; INSERT INTO scores VALUES (9); SELECT entry FROM audit ORDER BY rowid; -- that's all;",
  );

  expect(getResultRows(run)).toEqual([[], [], [], [], [['high;'], ['done']]]);
});

describe('a write that returns more rows than the cap', () => {
  const NUMBERS = `(WITH RECURSIVE s (n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM s WHERE n < 101)
    SELECT a.n * 1000 + b.n AS n FROM s a, s b) AS numbers`;
  const MYSQL_BODY = 'DETERMINISTIC BEGIN INSERT INTO ledger VALUES (n); RETURN n; END';

  test.each([
    ['postgresql', 'LANGUAGE sql AS $$ INSERT INTO ledger VALUES (n) RETURNING id $$'],
    ['mysql', MYSQL_BODY],
  ] as const)('calls its function for every row on %s', async (engine, body) => {
    const editor = await openLedgerEditor(engine);
    await editor.database.runSql(`CREATE FUNCTION add_entry(n INT) RETURNS INT ${body}`);

    await editor.runScript(`SELECT add_entry(n) FROM ${NUMBERS}`);

    expect(await editor.readCommittedIds()).toHaveLength(10_203);
  });

  test('is not undone on MySQL when its result also exceeds the byte limit', async () => {
    const editor = await openLedgerEditor('mysql');
    await editor.database.runSql(`CREATE FUNCTION add_entry(n INT) RETURNS INT ${MYSQL_BODY}`);

    await editor.runScript(`SELECT add_entry(n), REPEAT('x', 500000) FROM ${NUMBERS} LIMIT 300`);

    expect(await editor.readCommittedIds()).toHaveLength(302);
  });

  test.each(['postgresql', 'sqlite'] as const)('reports all changed rows on %s', async (engine) => {
    const editor = await openLedgerEditor(engine);

    const run = await editor.runScript(`INSERT INTO ledger SELECT n FROM ${NUMBERS} RETURNING id`);

    expect(getOutput(run).results).toMatchObject([{ affectedRowCount: 10_201, isTruncated: true }]);
  });
});

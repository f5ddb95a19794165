import { listPlanSteps } from '../../../src/engines/sql/plan/listPlanSteps';
import { describePlanWithoutRows } from '../../../src/features/query-editor/plan/describePlanWithoutRows';
import { explainStatement } from '../../../src/features/query-editor/sql/explainStatement';
import type { StatementPlan } from '../../../src/features/query-editor/sql/SqlOutput';
import { SQL_ENGINES, SQL_SERVER_ENGINES } from '../../servers/engines';
import { seedShop } from '../../servers/shop/seedShop';
import { getMarkedText, getOutput, getResultRows, type TestEditor } from '../../setup/editor/createTestEditor';
import { type LedgerEditor, openLedgerEditor } from '../../setup/editor/openLedgerEditor';

/** Each query has to read all of `orders`, because `total` has no index. */
const QUERIES = Object.entries({
  join: 'SELECT name, total FROM orders LEFT JOIN customers ON customers.id = customer_id ORDER BY total',
  subquery: 'SELECT name FROM customers WHERE id = 7 OR id > (SELECT avg(total) FROM orders)',
  CTE: 'WITH sums AS (SELECT total, count(*) AS n FROM orders GROUP BY total) SELECT name FROM sums JOIN customers ON id = n',
  union: 'SELECT total FROM orders UNION SELECT length(name) FROM customers WHERE id < 9',
});

async function explainSql(editor: TestEditor, sql: string): Promise<StatementPlan> {
  return getOutput(await editor.explainText(sql)).plan!;
}

async function analyzeSql(editor: TestEditor, sql: string) {
  return explainStatement(editor.session, (await explainSql(editor, sql)).statement, 'analyze');
}

function findStep(plan: StatementPlan | undefined, tableName: string) {
  return plan && listPlanSteps(plan).find((step) => step.target?.startsWith(tableName));
}

describe.each(SQL_ENGINES)('%s Explain', (engine) => {
  let editor: LedgerEditor;
  beforeAll(async () => {
    editor = await openLedgerEditor(engine);
    await seedShop(editor.database);
  });

  test.each(QUERIES)('of a %s has a node for each table and marks the full scan', async (_, sql) => {
    const plan = await explainSql(editor, sql);

    expect(findStep(plan, 'orders')).toMatchObject({ isFullScan: true });
    expect(findStep(plan, 'customers')).toBeDefined();
  });

  test('does not mark an index range as a full scan', async () => {
    const plan = await explainSql(editor, 'SELECT * FROM orders WHERE id BETWEEN 7 AND 8');

    expect(findStep(plan, 'orders')).toMatchObject({ isFullScan: false });
  });

  test('of a query without LIMIT has no Limit step', async () => {
    const plan = await explainSql(editor, 'SELECT * FROM orders ORDER BY total');

    expect(listPlanSteps(plan).map((step) => step.operation)).not.toContain('Limit');
  });

  test('of a DELETE shows how it finds its rows', async () => {
    const plan = await explainSql(editor, 'DELETE FROM order_items WHERE quantity = 1');

    expect(listPlanSteps(plan)).toContainEqual(expect.objectContaining({ target: 'order_items', isFullScan: true }));
  });

  test.each([
    'DELETE FROM ledger',
    'SELECT 1; DELETE FROM ledger;',
    'ANALYZE DELETE FROM ledger',
    'EXPLAIN ANALYZE DELETE FROM ledger',
  ])('never executes %s', async (text) => {
    await editor.explainText(text);

    expect(getResultRows(await editor.runScript('SELECT count(*) FROM ledger'))).toEqual([[['2']]]);
  });

  test('marks an error in the statement', async () => {
    expect(getMarkedText(await editor.explainText('SELECT totl FROM orders'))).toBe('totl');
  });

  test('gives the AI no value that the engine read from a row', async () => {
    const email = (await editor.database.runSql('SELECT email FROM customers WHERE id = 7'))[0]?.[0];

    const plan = await explainSql(
      editor,
      'SELECT price FROM customers c, products p WHERE c.id = 7 AND p.name > c.email',
    );

    expect(describePlanWithoutRows(plan)).not.toContain(email);
  });

  test('works on a read-only profile', async () => {
    const readOnlyEditor = await openLedgerEditor(engine, { isReadOnly: true });

    expect(findStep(await explainSql(readOnlyEditor, 'SELECT * FROM ledger'), 'ledger')).toBeDefined();
  });

  test('keeps the open transaction intact when it fails', async () => {
    const transactionEditor = await openLedgerEditor(engine);
    await transactionEditor.runScript('BEGIN; INSERT INTO ledger VALUES (3)');

    await transactionEditor.explainText('SELECT totl FROM ledger');
    await transactionEditor.runScript('COMMIT');

    expect(await transactionEditor.readCommittedIds()).toEqual(['1', '2', '3']);
  });
});

test('the PostgreSQL plan of a DELETE starts with Delete and has no timings', async () => {
  const plan = await explainSql(await openLedgerEditor('postgresql'), 'DELETE FROM ledger');

  expect(plan).toMatchObject({ totalTimeMs: undefined, roots: [{ operation: 'Delete', target: 'ledger' }] });
});

describe.each(SQL_SERVER_ENGINES)('%s Analyze', (engine) => {
  let editor: LedgerEditor;
  beforeAll(async () => {
    editor = await openLedgerEditor(engine);
    await seedShop(editor.database);
  });

  test.each(QUERIES)('of a %s has the actual rows and the time of the scan', async (_, sql) => {
    const { plan } = await analyzeSql(editor, sql);

    expect(findStep(plan, 'orders')).toMatchObject({ rowCount: 400, timeMs: expect.any(Number) });
  });

  test('is refused for a write', async () => {
    const { failure } = await analyzeSql(editor, 'DELETE FROM ledger WHERE id = 1');

    expect(failure?.error).toMatchObject({ code: 'notExplainable' });
  });
});

test('Analyze undoes the writes of a function that the read calls', async () => {
  const editor = await openLedgerEditor('postgresql');
  await editor.database.runSql('CREATE FUNCTION clear_ledger() RETURNS void LANGUAGE sql AS $$ DELETE FROM ledger $$');

  await analyzeSql(editor, 'SELECT clear_ledger()');

  expect(await editor.readCommittedIds()).toEqual(['1', '2']);
});

import { countRows } from '../../../src/engines/sql/page/countRows';
import type { FilterOperator } from '../../../src/engines/sql/page/Filter';
import { SQL_ENGINES } from '../../servers/engines';
import { createTestTable } from '../../setup/data-grid/createTestTable';
import { createFilter, TestTable } from '../../setup/data-grid/TestTable';

function createRange(first: number, last: number, step = 1): number[] {
  return Array.from({ length: (last - first) / step + 1 }, (_, index) => first + index * step);
}

function sortIds(pages: number[][]): number[] {
  return pages.flat().sort((first, second) => first - second);
}

const IDS_BY_PRIORITY = [...createRange(3, 300, 3), ...createRange(1, 298, 3), ...createRange(2, 299, 3)];

describe.each(SQL_ENGINES)('%s', (engine) => {
  let openTable: (name: string) => Promise<TestTable>;
  let tickets: TestTable;
  let contacts: TestTable;

  beforeAll(async () => {
    const fixture = await createTestTable(engine, 'tickets', [
      'CREATE TABLE tickets(id INT NOT NULL PRIMARY KEY, priority INT)',
      `INSERT INTO tickets VALUES ${createRange(1, 300).map((id) => `(${id}, ${id % 3})`)}`,
      'CREATE TABLE ranks(id INT NOT NULL, priority INT NOT NULL, PRIMARY KEY(priority, id))',
      'INSERT INTO ranks SELECT * FROM tickets',
      'CREATE TABLE keyless AS SELECT * FROM tickets',
      'CREATE INDEX keyless_by_priority ON keyless(priority, id)',
      'CREATE VIEW ticket_view AS SELECT * FROM tickets ORDER BY priority DESC',
      'CREATE TABLE contacts(id INT PRIMARY KEY, nickname VARCHAR(20))',
      "INSERT INTO contacts VALUES (1,''),(2,NULL),(3,'o''clock'),(4,'100%'),(10,'a_b, c!')",
    ]);
    openTable = (name) => TestTable.open(fixture, name);
    tickets = fixture.table;
    contacts = await openTable('contacts');
  });

  test('the primary key breaks the ties of a sort', async () => {
    const pages = await tickets.readIdPages({ sort: { columnName: 'priority', direction: 'asc' } });

    expect(pages.slice(0, 2)).toEqual([createRange(3, 150, 3), createRange(153, 300, 3)]);
    expect(sortIds(pages)).toEqual(createRange(1, 300));
  });

  test.each(['keyless', 'ticket_view'])('sorted pages of %s repeat and omit no row', async (name) => {
    const pages = await (await openTable(name)).readIdPages({ sort: { columnName: 'priority', direction: 'desc' } });

    expect(sortIds(pages)).toEqual(createRange(1, 300));
  });

  test('an unsorted view whose own order has ties is paged in the order of its columns', async () => {
    const pages = await (await openTable('ticket_view')).readIdPages();

    expect(pages.flat()).toEqual(createRange(1, 300));
  });

  test('a view that fits on one page keeps its own order', async () => {
    const pages = await (await openTable('ticket_view')).readIdPages({ filter: createFilter('id', '<=', '3') });

    expect(pages).toEqual([[2, 1, 3]]);
  });

  test('a table without a key is paged in storage order although an index covers it', async () => {
    const pages = await (await openTable('keyless')).readIdPages();

    expect(pages.flat()).toEqual(createRange(1, 300));
  });

  test('the index that a filter uses does not decide the order of a table without a key', async () => {
    const pages = await (await openTable('keyless')).readIdPages({ filter: createFilter('priority', '>=', '0') });

    expect(pages.flat()).toEqual(createRange(1, 300));
  });

  test('a page in key order is found by the previous key and not by its offset', async () => {
    const { nextCursor } = await tickets.readPage();

    const rows = await tickets.readTexts({ cursor: { previousKey: nextCursor?.previousKey ?? null, offset: 9999 } });

    expect(rows[0]).toEqual(['51', '0']);
  });

  test('a composite key pages in ascending order', async () => {
    const pages = await (await openTable('ranks')).readIdPages({ pageSize: 70 });

    expect(pages.flat()).toEqual(IDS_BY_PRIORITY);
  });

  test('a composite key pages in descending order', async () => {
    const ranks = await openTable('ranks');

    const pages = await ranks.readIdPages({ pageSize: 70, sort: { columnName: 'priority', direction: 'desc' } });

    expect(pages.flat().reverse()).toEqual(IDS_BY_PRIORITY);
  });

  test('the pages of a filter hold exactly its rows', async () => {
    expect(await tickets.readIdPages({ filter: createFilter('id', '<', '61') })).toEqual([
      createRange(1, 50),
      createRange(51, 60),
    ]);
  });

  test('a full last page offers no empty one', async () => {
    expect(await tickets.readIdPages({ filter: createFilter('id', '<=', '50') })).toHaveLength(1);
  });

  test.each<[string, FilterOperator, string, number[]]>([
    ['nickname', '=', '', [1]],
    ['nickname', 'IS NULL', '', [2]],
    ['nickname', '=', "o'clock", [3]],
    ['nickname', 'IS NOT NULL', '', [1, 3, 4, 10]],
    ['nickname', '!=', '', [3, 4, 10]],
    ['nickname', 'LIKE', 'o%k', [3]],
    ['nickname', 'CONTAINS', 'CLOCK', [3]],
    ['nickname', 'CONTAINS', '%', [4]],
    ['nickname', 'CONTAINS', '_', [10]],
    ['nickname', 'CONTAINS', '!', [10]],
    ['nickname', 'IN', `o'clock, "a_b, c!", ""`, [1, 3, 10]],
    ['id', '>', '3', [4, 10]],
    ['id', '>=', '3', [3, 4, 10]],
    ['id', 'CONTAINS', '1', [1, 10]],
  ])('%s %s %j matches the ids %j', async (columnName, operator, value, expectedIds) => {
    expect(await contacts.readIdPages({ filter: createFilter(columnName, operator, value) })).toEqual([expectedIds]);
  });

  test('conditions joined by OR stay apart from the keyset condition', async () => {
    const conditions = [...createFilter('id', '<', '3').conditions, ...createFilter('id', '>', '298').conditions];

    const pages = await tickets.readIdPages({ filter: { conditions, combinator: 'OR' }, pageSize: 3 });

    expect(pages).toEqual([[1, 2, 299], [300]]);
  });

  test('the exact count applies conditions joined by AND', async () => {
    const { session, dialect } = tickets.scope;
    const conditions = [...createFilter('id', '<=', '30').conditions, ...createFilter('priority', '=', '0').conditions];

    const rowCounts = await countRows(session.browse, dialect, [
      { table: tickets.definition, filter: { conditions, combinator: 'AND' } },
    ]);

    expect(rowCounts).toEqual([10]);
  });
});

test('postgresql sorts and filters every type', async () => {
  const { table } = await createTestTable('postgresql', 'typed_rows', [
    "CREATE TYPE mood AS ENUM ('calm'); CREATE TYPE pair AS (a int, b json); CREATE DOMAIN feeling AS mood",
    `CREATE TABLE typed_rows(id int PRIMARY KEY, a json, b point, c mood, d pair, e feeling, f json[], g int[], h cidr,
      i int4range, j boolean, k char(4), l tsvector, m regclass, n bit(2), o money, p varchar[], q inet)`,
    `INSERT INTO typed_rows VALUES (1, '{}', '(1,2)', 'calm', '(,)', 'calm', '{"1"}', '{1}', '10.0.0.0/8',
      '[1,2)', true, 'ab', 'a b', 'pg_class', '10', 1.5, '{a}', '10.0.0.1')`,
  ]);
  const [texts = []] = await table.readTexts();

  for (const [index, { name }] of table.definition.columns.entries()) {
    for (const operator of ['=', '>=', 'CONTAINS', 'IS NOT NULL'] as const) {
      const request = {
        filter: createFilter(name, operator, texts[index] ?? ''),
        sort: { columnName: name, direction: 'asc' },
      } as const;
      expect([name, operator, await table.readIdPages(request)]).toEqual([name, operator, [[1]]]);
    }
  }
});

test("mysql sorts rows that are larger than the server's sort buffer", async () => {
  const { table } = await createTestTable('mysql', 'documents', [
    'CREATE TABLE documents(id INT PRIMARY KEY, priority INT, body JSON)',
    "INSERT INTO documents VALUES (1, 9, JSON_ARRAY(REPEAT('a', 1000000))), (2, 1, '[]')",
  ]);

  expect(await table.readIdPages({ sort: { columnName: 'priority', direction: 'asc' } })).toEqual([[2, 1]]);
});

test('sqlite reports a column that was renamed after the catalog was loaded', async () => {
  const { table, database } = await createTestTable('sqlite', 'venues', [
    'CREATE TABLE venues(id INTEGER PRIMARY KEY, city TEXT)',
    "INSERT INTO venues VALUES (1, 'Lyon')",
  ]);
  await database.runSql('ALTER TABLE venues RENAME city TO town');

  await expect(table.readTexts()).rejects.toThrow('no such column: city');
});

test('sqlite compares a view expression, which has no affinity, as a number', async () => {
  const { table } = await createTestTable('sqlite', 'totals', [
    'CREATE VIEW totals AS SELECT 4 + 5 AS total UNION ALL SELECT 50 + 50',
  ]);

  expect(await table.readIdPages({ filter: createFilter('total', '>', '10') })).toEqual([[100]]);
});

test('a page that reaches the byte limit ends early and the next one continues after it', async () => {
  const { table } = await createTestTable('sqlite', 'files', [
    'CREATE TABLE files(id INTEGER PRIMARY KEY, body TEXT)',
    "INSERT INTO files VALUES (1, hex(zeroblob(9000000))), (2, hex(zeroblob(9000000))), (3, 'small')",
  ]);

  expect(await table.readIdPages()).toEqual([[1], [2, 3]]);
});

import fc from 'fast-check';
import { createSqliteDatabase } from '../../../../test/setup/createSqliteDatabase';
import { openTestSession } from '../../../../test/setup/sessions/openTestSession';
import { getSqlDialect, type SqlEngine } from '../../getSqlDialect';
import type { Catalog } from '../catalog/Catalog';
import { getSqlCompletions } from './getSqlCompletions';

let catalog: Catalog;

beforeAll(async () => {
  const database = await createSqliteDatabase();
  await database.runSql(
    'CREATE TABLE customers (id INT PRIMARY KEY, country TEXT)',
    'CREATE TABLE orders (id INT PRIMARY KEY, customer_id INT REFERENCES customers, coupon TEXT)',
    'CREATE TABLE stock (site INT, item INT, PRIMARY KEY (site, item))',
    'CREATE TABLE moves (site INT, item INT, FOREIGN KEY (site, item) REFERENCES stock)',
    'CREATE TABLE user ("order" INT, "fullName" TEXT)',
  );
  const { session } = await openTestSession(database);
  catalog = await getSqlDialect('sqlite').loadCatalog(session.browse, null);
});

/** Returns the inserted text of each completion at the `|` of `markedText`. */
function completeText(markedText: string, engine: SqlEngine = 'sqlite', usedCatalog = catalog): string[] {
  const text = markedText.replace('|', '');
  const { items } = getSqlCompletions(text, markedText.indexOf('|'), getSqlDialect(engine), usedCatalog);
  return items.map((item) => item.insertText.trim());
}

test.each([
  ['sel|', 'SELECT'],
  ['SELECT * f|', 'FROM'],
  ['SELECT * FROM orders |', 'WHERE'],
  ['SELECT strf|', 'strftime()'],
  ['SELECT * FROM ord|', 'orders'],
  ['SELECT * FROM stock, ord|', 'orders'],
  ['SELECT * FROM main.ord|', 'orders'],
  ['SELECT cou| FROM orders', 'coupon'],
  ['SELECT * FROM customers; SELECT cou| FROM orders', 'coupon'],
  ['SELECT max(cou|) FROM orders', 'coupon'],
  ['UPDATE orders SET cou|', 'coupon'],
  ['INSERT INTO orders (cou|', 'coupon'],
  ['SELECT coup| FROM customers c JOIN orders AS o', 'o.coupon'],
  ['SELECT * FROM stock JOIN |', 'moves'],
  ['SELECT * FROM orders o JOIN customers c |', 'ON c.id = o.customer_id'],
  ['SELECT * FROM customers LEFT JOIN orders ON |', 'customers.id = orders.customer_id'],
  ['SELECT * FROM moves m JOIN stock s ON |', 's.site = m.site AND s.item = m.item'],
])('the best completion of %s is %s', (markedText, expected) => {
  expect(completeText(markedText)[0]).toBe(expected);
});

test.each([
  ['SELECT c.| FROM orders o JOIN customers c', ['id', 'country']],
  ['SELECT * FROM orders t WHERE id IN (SELECT t.| FROM stock t)', ['site', 'item']],
  ['SELECT * FROM customers c WHERE EXISTS (SELECT 1 FROM stock WHERE site = c.|)', ['id', 'country']],
  ['SELECT t.id FROM orders t UNION SELECT t.| FROM stock t', ['site', 'item']],
  ['WITH sums AS (SELECT o.coupon, count(*) AS n FROM orders o) SELECT s.| FROM sums s', ['coupon', 'n']],
  ['SELECT d.| FROM (SELECT max(id) AS last_id FROM orders) d', ['last_id']],
  ["SELECT 'FROM ord|", []],
  ['-- FROM ord|', []],
])('the completions of %s are %j', (markedText, expected) => {
  expect(completeText(markedText)).toEqual(expected);
});

test.each([
  ['postgresql', ['"order"', '"fullName"']],
  ['sqlite', ['"order"', 'fullName']],
] as const)('%s quotes the names that need it', (engine, expected) => {
  expect(completeText('SELECT u.| FROM "user" u', engine)).toEqual(expected);
});

test('qualifies a table outside the default schema', () => {
  expect(completeText('SELECT * FROM ord|', 'sqlite', { ...catalog, defaultSchemaName: 'other' })).toEqual([
    'main.orders',
  ]);
});

test('the replaced range always contains the cursor', () => {
  const fragment = fc.string({ unit: fc.constantFrom('SELECT ', 'FROM ', 'JOIN ', 'AS ', 'orders', ...`().,; '"`) });

  fc.assert(
    fc.property(fragment, fragment, (before, after) => {
      const { start, end } = getSqlCompletions(before + after, before.length, getSqlDialect('sqlite'), catalog);
      return start <= before.length && before.length <= end;
    }),
    { seed: 6, numRuns: 500 },
  );
});

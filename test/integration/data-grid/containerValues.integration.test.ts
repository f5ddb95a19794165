import fc from 'fast-check';
import { formatPostgresqlLiteral } from '../../../src/engines/postgresql/formatPostgresqlLiteral';
import { getColumn } from '../../../src/engines/sql/catalog/catalogLookup';
import { listContainerParts } from '../../../src/engines/sql/values/listContainerParts';
import type { TestDatabase } from '../../servers/createTestDatabase';
import { createTestTable } from '../../setup/data-grid/createTestTable';
import type { TestTable } from '../../setup/data-grid/TestTable';

let table: TestTable;
let database: TestDatabase<'postgresql'>;

beforeAll(async () => {
  ({ table, database } = await createTestTable('postgresql', 'samples', [
    'CREATE SCHEMA types',
    'CREATE DOMAIN types.fee AS numeric(5,2)',
    'CREATE TYPE types.sale AS (price numeric(5,2), removed int, code varchar(3), sold_at timestamp(0), is_paid bool)',
    'ALTER TYPE types.sale DROP ATTRIBUTE removed',
    'CREATE DOMAIN types.checked_sale AS types.sale',
    'CREATE TYPE types.receipt AS (label name, sales types.sale[])',
    'CREATE TYPE types.pair AS (first text, second text)',
    'CREATE TYPE types.textrange AS RANGE (subtype = text, collation = "C")',
    `CREATE TABLE samples(id int PRIMARY KEY, sale types.sale, checked_sale types.checked_sale, receipt types.receipt,
      fees types.fee[], days date[], stay tsrange, seasons datemultirange, pair types.pair, texts text[],
      span types.textrange, flags "char"[])`,
  ]));
});

describe.each([
  ['sale', '(1.005,,,)', '(1.01,,,)', 'tooManyFractionDigits'],
  ['sale', '(,"abc ",,)', '(,abc,,)', 'tooLong'],
  ['sale', '(,,2024-03-10 02:30:00.6,)', '(,,"2024-03-10 02:30:01",)', 'tooManyFractionDigits'],
  ['checked_sale', '(1.005,,,)', '(1.01,,,)', 'tooManyFractionDigits'],
  ['receipt', '(a,"{""(1.005,,,)""}")', '(a,"{""(1.01,,,)""}")', 'tooManyFractionDigits'],
  ['fees', '{1,1.005}', '{1.00,1.01}', 'tooManyFractionDigits'],
  ['days', '{"2024-03-10 02:30"}', '{2024-03-10}', 'notDate'],
  ['stay', '[2024-03-10 02:30+02,)', '["2024-03-10 02:30:00",)', 'timeZoneNotStored'],
  ['seasons', '{(,2024-01-01), [2024-03-10 02:30,)}', '{(,2024-01-01),[2024-03-10,)}', 'notDate'],
])('%s with the value %s', (columnName, text, alteredText, expectedCode) => {
  test('is altered by the server without an error', async () => {
    const rows = await database.runSql(
      `INSERT INTO samples(id, ${columnName}) SELECT count(*), '${text}' FROM samples RETURNING ${columnName}::text`,
    );

    expect(rows).toEqual([[alteredText]]);
  });

  test(`is refused as ${expectedCode}`, () => {
    expect(() => table.addRow({ [columnName]: text })).toThrow(expectedCode);
  });
});

test.each([
  ['sale', '( 1.50 ,"a"",", 2024-03-10 02:30:00 ,yes)'],
  ['sale', '(,,,)'],
  ['receipt', '(1.005,"{NULL,""(NaN,,infinity,t)""}")'],
  ['days', '[0:1]={ NULL , "0044-03-15 BC" }'],
  ['days', '{"0005-02-29 BC",5874897-12-31}'],
  ['flags', String.raw`{a,"\\303"}`],
  ['stay', '["0001-02-29 01:00:00 BC",)'],
  ['stay', 'empty'],
  ['stay', '("2024-03-10 02:30:00.123456",infinity]'],
  ['seasons', '{(,2024-01-01), [2024-03-10,)}'],
])('%s accepts %s', (columnName, text) => {
  expect(() => table.addRow({ [columnName]: text })).not.toThrow();
});

test.each([
  ['pair', (values: string) => `ROW(${values})`],
  ['texts', (values: string) => `ARRAY[${values}]::text[]`],
  ['span', (values: string) => `types.textrange(${values}, '[]')`],
])('the parts of any %s that the server prints are read back', async (columnName, formatConstructor) => {
  const part = fc.option(fc.string({ unit: fc.constantFrom(...'a "\\,(){}[]=\n', 'NULL', 'empty'), maxLength: 4 }));
  const pairs = fc.sample(fc.tuple(part, part), { seed: 1, numRuns: 500 }).map((pair) => pair.sort());
  const selectList = pairs.map((pair) => `${formatConstructor(pair.map(formatPostgresqlLiteral).join())}::text`);
  const [literals] = await database.runSql(`SELECT ${selectList.join()}`);
  const { container } = getColumn(table.definition, columnName);

  const partTexts = literals!.map((literal) => listContainerParts(container!, literal!).map(({ text }) => text));

  expect(partTexts).toEqual(pairs.map((pair) => pair.filter((text) => text !== null)));
});

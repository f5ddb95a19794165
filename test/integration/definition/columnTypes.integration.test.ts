import fc from 'fast-check';
import { getSqlDialect, type SqlEngine } from '../../../src/engines/getSqlDialect';
import type { Column, Table } from '../../../src/engines/sql/catalog/Catalog';
import { quoteText } from '../../../src/engines/sql/quoteText';
import { createTestDatabase } from '../../servers/createTestDatabase';
import { createTestTable } from '../../setup/data-grid/createTestTable';
import { openTestSession } from '../../setup/sessions/openTestSession';
import { sqlFragments } from '../../setup/sqlFragments';

const SAMPLE_OPTIONS = { seed: 1, numRuns: 100 };

/** Creates a table with a column for each of `definitions`, and reads it from the catalog. */
async function loadColumns(engine: SqlEngine, definitions: string[]): Promise<Column[]> {
  const columnList = definitions.map((definition, index) => `column_${index} ${definition}`).join();
  const { table } = await createTestTable(engine, 'samples', [`CREATE TABLE samples (${columnList})`]);
  return table.definition.columns;
}

describe.each(['mysql', 'mariadb'] as const)('%s', (engine) => {
  function formatEnum(values: string[]): string {
    return `ENUM(${values.map((value) => quoteText(value.replaceAll('\\', '\\\\'), "'")).join()}) COLLATE utf8mb4_bin`;
  }

  test('any enum values are read as they were declared', async () => {
    // The server removes trailing spaces.
    const values = fc
      .string({ unit: fc.constantFrom(...'\'"\\,() \n\r\t\0\u001anr0Zé東'), maxLength: 6 })
      .filter((value) => !value.endsWith(' '));
    const valueLists = fc.sample(fc.uniqueArray(values, { minLength: 1, maxLength: 4 }), SAMPLE_OPTIONS);

    const columns = await loadColumns(engine, valueLists.map(formatEnum));

    expect(columns.map(({ enumValues }) => enumValues)).toEqual(valueLists);
  });
});

describe('a mysql expression with quotes', () => {
  const EXPRESSION = "concat(`code`,_utf8mb4'it\\'s',_utf8mb4'C:\\\\')";
  let definition: Table;

  beforeAll(async () => {
    const { table } = await createTestTable('mysql', 'samples', [
      `CREATE TABLE samples (code VARCHAR(9), label VARCHAR(20) DEFAULT (${EXPRESSION}), INDEX ((${EXPRESSION})))`,
    ]);
    definition = table.definition;
  });

  test('is read as it was declared in a default', () => {
    expect(definition.columns[1]?.defaultExpression).toBe(EXPRESSION);
  });

  test('is read as it was declared in an index', () => {
    expect(definition.indexes[0]?.keys[0]?.text).toBe(EXPRESSION);
  });
});

describe('postgresql', () => {
  test('any type modifiers are read as they were declared', async () => {
    const sizes = fc.integer({ min: 1, max: 500 });
    const timeTypeNames = fc.constantFrom('time', 'timetz', 'timestamp', 'timestamptz', 'interval day to second');
    const types = fc.oneof(
      sizes.map((maxLength) => ({ sql: `varchar(${maxLength})`, expected: { maxLength } })),
      fc.tuple(timeTypeNames, fc.nat(6)).map(([name, scale]) => ({ sql: `${name}(${scale})`, expected: { scale } })),
      fc.tuple(sizes, fc.nat(500)).map(([integerDigitCount, scale]) => ({
        sql: `numeric(${integerDigitCount + scale}, ${scale})`,
        expected: { precision: integerDigitCount + scale, scale },
      })),
    );
    const samples = fc.sample(types, SAMPLE_OPTIONS);

    const columns = await loadColumns(
      'postgresql',
      samples.map(({ sql }) => sql),
    );

    expect(columns).toMatchObject(samples.map(({ expected }) => expected));
  });

  test('the internal types of pg_catalog are read', async () => {
    const { session } = await openTestSession(await createTestDatabase('postgresql'));

    const catalog = await getSqlDialect('postgresql').loadCatalog(session.browse, 'pg_catalog');

    const typeNames = catalog.tables.flatMap(({ columns }) => columns.map(({ typeName }) => typeName));
    expect(typeNames).toEqual(expect.arrayContaining(['anyarray', 'int2vector', 'pg_statistic[]']));
  });

  test('any text default is read without its cast', async () => {
    const literals = fc
      .sample(fc.array(sqlFragments), SAMPLE_OPTIONS)
      .map((parts) => quoteText(parts.join('::text'), "'"));

    const columns = await loadColumns(
      'postgresql',
      literals.map((literal) => `varchar DEFAULT ${literal}`),
    );

    expect(columns.map(({ defaultExpression }) => defaultExpression)).toEqual(literals);
  });
});

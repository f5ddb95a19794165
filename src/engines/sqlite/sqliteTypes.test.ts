import fc from 'fast-check';
import { createSqliteDatabase } from '../../../test/setup/createSqliteDatabase';
import type { TypeCategory } from '../sql/catalog/Catalog';
import { parseSqliteType } from './sqliteTypes';

const TYPE_WORDS = 'big int point var char clob text blob real float double decimal bool date time json uuid string';
/** The storage classes of `1.5` and `1` after a CAST, which differ for each affinity. */
const CAST_CLASSES: Partial<Record<TypeCategory, string[]>> = {
  integer: ['integer', 'integer'],
  text: ['text', 'text'],
  binary: ['blob', 'blob'],
  float: ['real', 'real'],
};
const NUMERIC_CAST_CLASSES = ['real', 'integer'];

test("the category of any type name agrees with SQLite's affinity", async () => {
  const database = await createSqliteDatabase();
  const words = fc.array(fc.mixedCase(fc.constantFrom(...TYPE_WORDS.split(' '))), { minLength: 1, maxLength: 3 });
  const modifiers = fc.constantFrom('', '(9)', ' (9, 2)');
  const property = fc.asyncProperty(words, fc.constantFrom('', ' '), modifiers, async (parts, separator, modifier) => {
    const typeName = parts.join(separator) + modifier;

    const [classes] = await database.runSql(
      `SELECT typeof(CAST('1.5' AS ${typeName})), typeof(CAST('1' AS ${typeName}))`,
    );

    expect(CAST_CLASSES[parseSqliteType(typeName).category] ?? NUMERIC_CAST_CLASSES).toEqual(classes);
  });

  await fc.assert(property, { seed: 1, numRuns: 200 });
});

test('the precision and scale of a decimal are read with any spacing', () => {
  const property = fc.property(fc.nat(99), fc.nat(99), fc.constantFrom('', ' ', '\n\t'), (precision, scale, space) => {
    const typeName = ['DECIMAL', '(', precision, ',', scale, ')'].join(space);

    expect(parseSqliteType(typeName)).toMatchObject({ shortTypeName: 'decimal', precision, scale });
  });

  fc.assert(property, { seed: 1 });
});

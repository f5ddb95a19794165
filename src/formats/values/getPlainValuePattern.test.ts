import fc from 'fast-check';
import type { ColumnType } from '../../engines/sql/catalog/Catalog';
import { findValueProblem } from '../../engines/sql/values/findValueProblem';
import { getPlainValuePattern } from './getPlainValuePattern';
import { DECIMAL_COMMA_NOTATION_INDEX } from './readNumber';

function createType(fields: Partial<ColumnType>): ColumnType {
  return { typeName: '', shortTypeName: '', category: 'decimal', isComparable: true, ...fields };
}

test.each<Partial<ColumnType>>([
  { category: 'integer', integerRange: { min: '-128', max: '127' } },
  { precision: 4, scale: 1 },
  { precision: 3, scale: 0 },
  { category: 'float', floatBitCount: 64 },
  { category: 'date' },
  { category: 'timestamp', scale: 0 },
])('every plain value passes the complete check of %j', (fields) => {
  const type = createType(fields);
  const plainValue = fc.stringMatching(getPlainValuePattern(type, null) ?? /^$/, { size: 'max' });

  fc.assert(
    fc.property(plainValue, (text) => findValueProblem(type, text) === null),
    { seed: 9, numRuns: 500 },
  );
});

test.each<Partial<ColumnType>>([
  { category: 'integer', integerRange: { min: '1901', max: '2155' } },
  { category: 'integer', integerRange: { min: '0', max: '3' } },
  { precision: 2, scale: 2 },
  { precision: 5, scale: -2 },
  { category: 'float', floatBitCount: 32 },
])('no value is plain for %j', (fields) => {
  expect(getPlainValuePattern(createType(fields), null)).toBeNull();
});

test('no decimal is plain in a column with decimal commas', () => {
  expect(getPlainValuePattern(createType({}), DECIMAL_COMMA_NOTATION_INDEX)).toBeNull();
});

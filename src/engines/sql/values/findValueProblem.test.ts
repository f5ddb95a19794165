import fc from 'fast-check';
import { parseSqliteType } from '../../sqlite/sqliteTypes';
import type { ColumnType } from '../catalog/Catalog';
import { getIntegerRange } from '../catalog/getIntegerRange';
import { findValueProblem } from './findValueProblem';

type TypeTraits = Omit<ColumnType, 'typeName' | 'shortTypeName' | 'isComparable'>;

function createType(traits: TypeTraits): ColumnType {
  return { typeName: '', shortTypeName: '', isComparable: true, ...traits };
}

const TYPES = {
  bigint: { category: 'integer', integerRange: getIntegerRange(64) },
  'numeric(5,2)': { category: 'decimal', precision: 5, scale: 2, hasSpecialValues: true },
  'numeric(5,2)[]': {
    category: 'other',
    container: { kind: 'array', elementType: createType({ category: 'decimal', scale: 2 }) },
  },
  'mysql enum': { category: 'enum', enumValues: ['? yes'] },
  timetz: { category: 'time', scale: 6, hasTimeZone: true },
  money: { category: 'other', scale: 2 },
  real: { category: 'float', floatBitCount: 32 },
  'varchar(2)': { category: 'text', maxLength: 2 },
  date: { category: 'date' },
  'timestamp(3)': { category: 'timestamp', scale: 3 },
  timestamptz: { category: 'timestamp', scale: 6, hasTimeZone: true, hasSpecialValues: true },
  time: { category: 'time', scale: 0 },
  'mysql time': { category: 'time', scale: 0, isDuration: true },
  'binary(1)': { category: 'binary', maxByteCount: 1 },
  json: { category: 'json' },
  'mysql json': { category: 'json', floatBitCount: 64, integerRange: getIntegerRange(64) },
  'sqlite money': parseSqliteType('MONEY'),
  'sqlite json': parseSqliteType('JSON'),
  'sqlite uuid': parseSqliteType('UUID'),
} satisfies Record<string, TypeTraits>;

function findProblemCode(typeName: keyof typeof TYPES, text: string) {
  return findValueProblem(createType(TYPES[typeName]), text)?.code;
}

test.each([
  ['bigint', '9223372036854775807'],
  ['numeric(5,2)', '-999.990'],
  ['numeric(5,2)', '1.234e1'],
  ['numeric(5,2)', 'NaN'],
  ['money', '1.234.567,89 €'],
  ['real', '0.1'],
  ['real', '0.10000000149011612'],
  ['real', '2.7149202e+06'],
  ['varchar(2)', '😀😀'],
  ['date', '2024-02-29'],
  ['timestamp(3)', '2024-03-10T02:30:00.123000'],
  ['timestamptz', '2024-03-10 08:00:00.000001+05:30'],
  ['timestamptz', '-infinity'],
  ['mysql json', '[8123456789012345679, 4.5, "0.12345678901234567891"]'],
  ['sqlite money', 'free'],
  ['sqlite json', '[0.12345678901234567891]'],
  ['sqlite uuid', '12345678-1234-5678-1234-567812345678'],
  ['mysql time', '-838:59:59'],
  ['timetz', '24:00:00+00'],
  ['mysql enum', '👍 yes'],
] as const)('%s stores %j', (typeName, text) => {
  expect(findProblemCode(typeName, text)).toBeUndefined();
});

test.each([
  ['bigint', '9223372036854775808', 'outOfRange'],
  ['numeric(5,2)', '1000', 'tooManyIntegerDigits'],
  ['numeric(5,2)', '1e-3', 'tooManyFractionDigits'],
  ['numeric(5,2)', '1,5', 'notNumber'],
  ['money', '$1,234.567', 'tooManyFractionDigits'],
  ['numeric(5,2)[]', '{1.50,2.125}', 'tooManyFractionDigits'],
  ['real', '16777217', 'floatNotExact'],
  ['real', '200000.01', 'floatNotExact'],
  ['real', '1e39', 'floatNotExact'],
  ['date', '2023-02-29', 'notDate'],
  ['date', '03/04/2024', 'notDate'],
  ['timestamp(3)', '2024-03-10 02:30:00.1234', 'tooManyFractionDigits'],
  ['timestamp(3)', '2024-03-10 02:30:00+02', 'timeZoneNotStored'],
  ['time', '25:00', 'notTime'],
  ['time', '24:00:01', 'notTime'],
  ['mysql enum', 'é yes', 'notEnumValue'],
  ['binary(1)', 'abc', 'notHex'],
  ['binary(1)', '0xabcd', 'tooManyBytes'],
  ['mysql json', '[0.12345678901234567891]', 'floatNotExact'],
  ['sqlite money', '12345678901234567.89', 'floatNotExact'],
  ['sqlite money', ' 12345678901234567.89', 'floatNotExact'],
  ['sqlite json', '0.12345678901234567891', 'floatNotExact'],
  ['sqlite uuid', '12345678123456781234567812345678', 'floatNotExact'],
  ['json', '{a: 1}', 'notJson'],
] as const)('%s refuses %j as %s', (typeName, text, expectedCode) => {
  expect(findProblemCode(typeName, text)).toBe(expectedCode);
});

test('a timestamp without fractions stores an instant exactly when it has no milliseconds', () => {
  const type = createType({ category: 'timestamp', scale: 0, hasTimeZone: true });
  const dates = fc.date({ min: new Date('0001-01-01'), max: new Date('9999-12-31'), noInvalidDate: true });
  const property = fc.property(dates, fc.oneof(fc.constant(0), fc.nat(999)), (date, milliseconds) => {
    const text = new Date(date.setUTCMilliseconds(milliseconds)).toISOString();

    expect(findValueProblem(type, text)?.code).toBe(milliseconds === 0 ? undefined : 'tooManyFractionDigits');
  });

  fc.assert(property, { seed: 1 });
});

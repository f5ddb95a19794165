import type { ColumnType, TypeCategory } from '../sql/catalog/Catalog';
import { getIntegerRange } from '../sql/catalog/getIntegerRange';
import type { ResultRecord } from '../sql/catalog/queryRecords';

type TypeTraits = Partial<ColumnType> & { category: TypeCategory };

const GEOMETRIC_TYPE_NAMES = ['point', 'line', 'lseg', 'box', 'path', 'polygon', 'circle'];
const GEOMETRIC_TRAITS: TypeTraits = { category: 'other', floatBitCount: 64, hasNumberElements: true };

const BASE_TYPES = new Map<string, TypeTraits>([
  ['int2', { category: 'integer', integerRange: getIntegerRange(16) }],
  ['int4', { category: 'integer', integerRange: getIntegerRange(32) }],
  ['int8', { category: 'integer', integerRange: getIntegerRange(64) }],
  ['oid', { category: 'integer', integerRange: getIntegerRange(32, true) }],
  ['numeric', { category: 'decimal', hasSpecialValues: true }],
  ['float4', { category: 'float', floatBitCount: 32, hasSpecialValues: true }],
  ['float8', { category: 'float', floatBitCount: 64, hasSpecialValues: true }],
  ['money', { category: 'other', scale: 2 }],
  ['bool', { category: 'boolean' }],
  ['text', { category: 'text' }],
  ['citext', { category: 'text' }],
  ['varchar', { category: 'text' }],
  ['bpchar', { category: 'text' }],
  ['name', { category: 'text', maxByteCount: 63 }],
  ['char', { category: 'text', maxByteCount: 1, hasSpecialValues: true }],
  ['date', { category: 'date', hasSpecialValues: true }],
  ['time', { category: 'time', scale: 6 }],
  ['timetz', { category: 'time', scale: 6, hasTimeZone: true }],
  ['timestamp', { category: 'timestamp', scale: 6, hasSpecialValues: true }],
  ['timestamptz', { category: 'timestamp', scale: 6, hasSpecialValues: true, hasTimeZone: true }],
  ['interval', { category: 'other', scale: 6 }],
  ['json', { category: 'json' }],
  ['jsonb', { category: 'json' }],
  ['uuid', { category: 'uuid' }],
  ['bytea', { category: 'binary' }],
  ['vector', { category: 'other', floatBitCount: 32, hasNumberElements: true }],
  ...GEOMETRIC_TYPE_NAMES.map((name) => [name, GEOMETRIC_TRAITS] as const),
]);

/** A result column has the SQL standard's name of its type. */
const BASE_NAMES_BY_STANDARD_NAME = new Map([
  ['smallint', 'int2'],
  ['integer', 'int4'],
  ['bigint', 'int8'],
  ['real', 'float4'],
  ['double precision', 'float8'],
  ['boolean', 'bool'],
  ['character varying', 'varchar'],
  ['character', 'bpchar'],
  ['time without time zone', 'time'],
  ['time with time zone', 'timetz'],
  ['timestamp without time zone', 'timestamp'],
  ['timestamp with time zone', 'timestamptz'],
]);

export function getPostgresqlTypeCategory(typeName: string): TypeCategory {
  return BASE_TYPES.get(BASE_NAMES_BY_STANDARD_NAME.get(typeName) ?? typeName)?.category ?? 'other';
}

/** Reads the parenthesized modifiers in the output of `format_type`. */
function parseModifiers(category: TypeCategory, formattedName: string): Partial<ColumnType> {
  const [, first, second] = /\((\d+)(?:,(-?\d+))?\)/.exec(formattedName) ?? [];
  if (first === undefined) return {};
  if (category === 'decimal') return { precision: Number(first), scale: Number(second ?? 0) };
  if (category === 'text') return { maxLength: Number(first) };
  return /^(time|interval)/.test(formattedName) ? { scale: Number(first) } : {};
}

/** Replaces the longest standard names with PostgreSQL's own aliases, which fit beside a column name on a phone. */
function abbreviateTypeName(typeName: string): string {
  return typeName
    .replace(/^character varying/, 'varchar')
    .replace(/^(time|timestamp)(\(\d\))? without time zone/, '$1$2')
    .replace(/^(time|timestamp)(\(\d\))? with time zone/, '$1tz$2');
}

/** Reads a row of the `types` catalog statement. `getType` returns the type of another row. */
export function readPostgresqlType(record: ResultRecord, getType: (typeKey: string) => ColumnType): ColumnType {
  const baseName = record.getText('base_name');
  const partTypes = record.getList('part_type_keys').map(getType);
  const [elementType] = partTypes;
  const type: ColumnType = {
    typeName: abbreviateTypeName(record.getText('name')),
    shortTypeName: baseName,
    category: 'other',
    isComparable: record.getBoolean('is_comparable'),
  };
  if (elementType && record.getBoolean('is_array')) {
    return { ...type, shortTypeName: `${baseName}[]`, container: { kind: 'array', elementType } };
  }
  if (record.getBoolean('is_composite')) return { ...type, container: { kind: 'composite', fieldTypes: partTypes } };
  if (elementType) return { ...type, container: { kind: 'range', elementType } };
  if (record.getBoolean('is_enum')) {
    return { ...type, shortTypeName: 'enum', category: 'enum', enumValues: record.getList('enum_values') };
  }
  const traits = BASE_TYPES.get(baseName) ?? { category: 'other' };
  return { ...type, ...traits, ...parseModifiers(traits.category, record.getText('formatted_base_name')) };
}

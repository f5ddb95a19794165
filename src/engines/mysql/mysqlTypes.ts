import type { ColumnType, TypeCategory } from '../sql/catalog/Catalog';
import { getIntegerRange } from '../sql/catalog/getIntegerRange';
import type { ResultRecord } from '../sql/catalog/queryRecords';

const INTEGER_BIT_COUNTS: Record<string, number> = { tinyint: 8, smallint: 16, mediumint: 24, int: 32, bigint: 64 };
const ENUM_ESCAPES: Record<string, string> = { "''": "'", '\\\\': '\\', '\\n': '\n', '\\r': '\r', '\\0': '\0' };

const CATEGORY_PATTERNS: [RegExp, TypeCategory][] = [
  [/^((tiny|small|medium|big)?int|bit|year)\b/i, 'integer'],
  [/^decimal/i, 'decimal'],
  [/^(float|double)/i, 'float'],
  [/^((var)?char|(tiny|medium|long)?text)/i, 'text'],
  [/^((var)?binary|(tiny|medium|long)?blob|geom|(multi)?(point|linestring|polygon)|vector)/i, 'binary'],
  [/^(datetime|timestamp)/i, 'timestamp'],
  [/^date/i, 'date'],
  [/^time/i, 'time'],
  [/^enum/i, 'enum'],
  [/^json/i, 'json'],
  [/^uuid/i, 'uuid'],
];

export function getMysqlTypeCategory(typeName: string): TypeCategory {
  return CATEGORY_PATTERNS.find(([pattern]) => pattern.test(typeName))?.[1] ?? 'other';
}

function parseEnumValues(typeName: string): string[] {
  return (typeName.match(/'(?:[^']|'')*'/g) ?? []).map((literal) =>
    literal.slice(1, -1).replace(/''|\\[\\nr0]/g, (escape) => ENUM_ESCAPES[escape] ?? escape),
  );
}

function readIntegerConstraints(type: ColumnType, precision: number | undefined): Partial<ColumnType> {
  // YEAR reads 1 to 99 as years of this or the last century.
  if (type.shortTypeName === 'year') return { integerRange: { min: '1901', max: '2155' } };
  const bitCount = INTEGER_BIT_COUNTS[type.shortTypeName] ?? precision ?? 64;
  return {
    category: /^(tinyint|bit)\(1\)/.test(type.typeName) ? 'boolean' : 'integer',
    integerRange: getIntegerRange(bitCount, /^bit|unsigned/.test(type.typeName)),
  };
}

function readConstraints(type: ColumnType, record: ResultRecord): Partial<ColumnType> {
  const precision = record.findNumber('NUMERIC_PRECISION') ?? undefined;
  const scale = record.findNumber('NUMERIC_SCALE') ?? undefined;
  const maxLength = record.findNumber('CHARACTER_MAXIMUM_LENGTH') ?? undefined;
  switch (type.category) {
    case 'integer':
      return readIntegerConstraints(type, precision);
    case 'decimal':
      return { precision, scale };
    case 'float':
      return {
        floatBitCount: type.shortTypeName === 'float' ? 32 : 64,
        ...(scale !== undefined && { precision, scale }),
      };
    case 'text':
      return { maxLength };
    case 'binary':
      return { maxByteCount: maxLength };
    case 'time':
    case 'timestamp':
      return { scale: record.findNumber('DATETIME_PRECISION') ?? 0, isDuration: type.category === 'time' };
    case 'json':
      // A number in a document is stored as a 64-bit integer or a double.
      return { floatBitCount: 64, integerRange: { ...getIntegerRange(64), max: getIntegerRange(64, true).max } };
    case 'enum':
      return { enumValues: parseEnumValues(type.typeName) };
    default:
      return {};
  }
}

/** Reads a row of information_schema.COLUMNS. */
export function readMysqlType(record: ResultRecord): ColumnType {
  const shortTypeName = record.getText('DATA_TYPE');
  const category = getMysqlTypeCategory(shortTypeName);
  // A string compared with a JSON column is taken as a JSON string and is not parsed.
  const type = { typeName: record.getText('COLUMN_TYPE'), shortTypeName, category, isComparable: category !== 'json' };
  return { ...type, ...readConstraints(type, record) };
}

import type { ColumnType, TypeCategory } from '../sql/catalog/Catalog';
import { getIntegerRange } from '../sql/catalog/getIntegerRange';

export const SQLITE_INTEGER_RANGE = getIntegerRange(64);

/** The first four follow SQLite's affinity rules, in their order. The rest are conventional names. */
const CATEGORY_PATTERNS: [RegExp, TypeCategory][] = [
  [/int/i, 'integer'],
  [/char|clob|text/i, 'text'],
  [/blob/i, 'binary'],
  [/real|floa|doub/i, 'float'],
  [/^(numeric|decimal|number)/i, 'decimal'],
  [/^bool/i, 'boolean'],
  [/^(datetime|timestamp)/i, 'timestamp'],
  [/^date/i, 'date'],
  [/^time/i, 'time'],
  [/^json/i, 'json'],
  [/^uuid/i, 'uuid'],
];

export function getSqliteTypeCategory(typeName: string): TypeCategory {
  return CATEGORY_PATTERNS.find(([pattern]) => pattern.test(typeName))?.[1] ?? 'other';
}

function getConstraints(category: TypeCategory, [first, second]: number[]): Partial<ColumnType> {
  switch (category) {
    case 'integer':
    case 'boolean':
      return { integerRange: SQLITE_INTEGER_RANGE };
    case 'decimal':
      return {
        integerRange: SQLITE_INTEGER_RANGE,
        floatBitCount: 64,
        ...(first !== undefined && { precision: first, scale: second ?? 0 }),
      };
    case 'float':
      return { floatBitCount: 64 };
    case 'text':
      return { maxLength: first };
    case 'time':
    case 'timestamp':
      return { hasTimeZone: true };
    default:
      return {};
  }
}

export function parseSqliteType(typeName: string): ColumnType {
  const category = getSqliteTypeCategory(typeName);
  const [baseName = '', modifierText = ''] = typeName.split('(');
  const modifiers = modifierText.match(/\d+/g)?.map(Number) ?? [];
  // A type name that SQLite does not know has NUMERIC affinity.
  const isUnknownName = ['json', 'uuid', 'other'].includes(category) && !/^(any)?$/i.test(typeName);
  return {
    typeName,
    shortTypeName: baseName.trim().toLowerCase(),
    category,
    isComparable: true,
    ...getConstraints(category, modifiers),
    ...(isUnknownName && { numberTextType: parseSqliteType('NUMERIC') }),
  };
}

import { type Filter, type FilterCondition, parseValueList } from '../../sql/page/Filter';
import { JsonNumber, type JsonObject, type JsonValue } from '../json/JsonValue';
import { parseJsonObject, parseJsonValue } from '../json/parseJsonObject';
import { parseScalar } from '../json/parseScalar';

const RANGE_OPERATORS = { '<': '$lt', '<=': '$lte', '>': '$gt', '>=': '$gte' } as const;
const NON_NUMBER_TYPES = ['Boolean', 'Date', 'ObjectId', 'UUID', 'String'] as const;

/** One value that typed text can stand for. */
interface Operand {
  value: JsonValue;
  /** Restricts the comparison to stored values of these types. */
  storedTypes?: string[];
}

function createObject(fields: Record<`$${string}`, JsonValue>): JsonObject {
  return new Map(Object.entries(fields));
}

/** The double 0.1 is not equal to the decimal 0.1, so each is compared only with its own kind. */
function listNumberOperands(text: string): Operand[] {
  if (parseScalar('Int64', text)) return [{ value: new JsonNumber(String(BigInt(text))) }];
  const decimal = parseScalar('Decimal128', text);
  const double = parseScalar('Double', text);
  if (decimal === undefined) return [];
  if (double === undefined) return [{ value: decimal }];
  return [
    { value: double, storedTypes: ['double'] },
    { value: decimal, storedTypes: ['int', 'long', 'decimal'] },
  ];
}

/** A field has no declared type, so text is compared as every type that it is valid for. */
function listOperands(text: string): Operand[] {
  const values = NON_NUMBER_TYPES.map((type) => parseScalar(type, text)).filter((value) => value !== undefined);
  return [...listNumberOperands(text), ...values.map((value) => ({ value }))];
}

function escapeRegex(text: string): string {
  return text.replace(/[\\^$.|?*+()[\]{}]/g, '\\$&').replaceAll('\0', '\\x00');
}

/** As in SQL, a backslash makes the next character literal. */
function convertLikePattern(pattern: string): string {
  const body = pattern.replace(/\\([^])|[^]/g, (character, escapedCharacter?: string) => {
    if (character === '%') return '.*';
    return character === '_' ? '.' : escapeRegex(escapedCharacter ?? character);
  });
  return `^${body}\\z`;
}

function combineFilters(operator: '$and' | '$or', filters: JsonObject[]): JsonObject {
  const nonEmptyFilters = filters.filter((filter) => filter.size > 0);
  return nonEmptyFilters.length > 1 ? new Map([[operator, nonEmptyFilters]]) : (nonEmptyFilters[0] ?? new Map());
}

/** Returns the alternatives, of which the field must pass one. `cell` holds an exact value as Extended JSON. */
function listFieldTests({ operator, value: text, cell }: FilterCondition): JsonObject[] {
  const operands: Operand[] =
    typeof cell === 'string'
      ? [{ value: parseJsonValue(cell) }]
      : (operator === 'IN' ? parseValueList(text) : [text]).flatMap(listOperands);
  const values = operands.map(({ value }) => value);
  const [firstValue = null] = values;
  switch (operator) {
    case '=':
    case 'IN':
      return [createObject(values.length === 1 ? { $eq: firstValue } : { $in: values })];
    case '!=':
      return [createObject({ $nin: values })];
    case 'IS NULL':
      return [createObject({ $eq: null })];
    case 'IS NOT NULL':
      return [createObject({ $ne: null })];
    case 'CONTAINS':
      return [createObject({ $regex: escapeRegex(text), $options: 'i' })];
    case 'LIKE':
      return [createObject({ $regex: convertLikePattern(text), $options: 's' })];
    default:
      return operands.map(({ value, storedTypes }) =>
        createObject({ [RANGE_OPERATORS[operator]]: value, ...(storedTypes && { $type: storedTypes }) }),
      );
  }
}

function buildConditionFilter(condition: FilterCondition): JsonObject {
  const alternatives = listFieldTests(condition).map((test): JsonObject => new Map([[condition.columnName, test]]));
  return combineFilters('$or', alternatives);
}

/** Returns the query document that matches both the builder's `filter` and `jsonFilter`, which may be empty. */
export function buildQueryFilter({ combinator, conditions }: Filter, jsonFilter: string): JsonObject {
  const builtFilter = combineFilters(combinator === 'AND' ? '$and' : '$or', conditions.map(buildConditionFilter));
  return jsonFilter === '' ? builtFilter : combineFilters('$and', [builtFilter, parseJsonObject(jsonFilter)]);
}

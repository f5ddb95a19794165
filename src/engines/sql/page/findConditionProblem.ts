import type { Column } from '../catalog/Catalog';
import { findValueProblem, type ValueProblem } from '../values/findValueProblem';
import type { ValueDialect } from '../values/ValueDialect';
import { isNullOperator, parseValueList, type FilterCondition } from './Filter';

/**
 * Returns why a condition's value is not of its column's type, or null. MySQL would compare such a value as zero.
 * A value that only exceeds the column's size is a valid operand.
 */
export function findConditionProblem(
  values: ValueDialect,
  column: Column,
  { operator, value, cell }: FilterCondition,
): ValueProblem | null {
  const isComparison = !isNullOperator(operator) && operator !== 'LIKE' && operator !== 'CONTAINS';
  if (!isComparison || cell !== undefined || !values.enforcesColumnTypes) return null;
  const problems = (operator === 'IN' ? parseValueList(value) : [value]).map((text) => findValueProblem(column, text));
  return problems.find((problem) => problem?.code.startsWith('not') || problem?.code === 'timeZoneNotStored') ?? null;
}

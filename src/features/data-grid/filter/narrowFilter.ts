import type { Filter, FilterCondition } from '../../../engines/sql/page/Filter';

/** One more condition would widen an OR filter, so `condition` replaces it. */
export function narrowFilter(filter: Filter, condition: FilterCondition): Filter {
  const keptConditions = filter.combinator === 'AND' ? filter.conditions : [];
  return { conditions: [...keptConditions, condition], combinator: 'AND' };
}

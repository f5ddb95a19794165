import { listPlanSteps } from '../../../engines/sql/plan/listPlanSteps';
import type { Plan } from '../../../engines/sql/plan/Plan';

/** Leaves out each node's conditions, because MySQL and MariaDB substitute values from rows into them. */
export function describePlanWithoutRows(plan: Plan): string {
  return listPlanSteps(plan)
    .map(({ depth, operation, target, rowCount, cost, timeMs }) => {
      const figures = Object.entries({ rows: rowCount, cost, ms: timeMs }).flatMap(([name, value]) =>
        value === undefined ? [] : `${name}=${Number(value.toFixed(2))}`,
      );
      return '  '.repeat(depth) + [operation, target && `(${target})`, ...figures].filter(Boolean).join(' ');
    })
    .join('\n');
}

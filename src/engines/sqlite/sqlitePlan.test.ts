import fc from 'fast-check';
import type { StatementResult } from '../../../modules/database-driver/src';
import { createPlanArbitrary } from '../../../test/setup/schema/createPlanArbitrary';
import type { PlanNode } from '../sql/plan/Plan';
import { sqlitePlan } from './sqlitePlan';

function createResult(root: PlanNode): StatementResult {
  const rows: string[][] = [];
  function addRows({ operation, target, detail, children }: PlanNode, parentId: string): void {
    const id = String(rows.length + 1);
    rows.push([id, parentId, [operation, target, detail].join(' ').trim()]);
    children.forEach((child) => addRows(child, id));
  }
  addRows(root, '0');
  return { columns: [{ name: 'id' }, { name: 'parent' }, { name: 'detail' }], rows } as StatementResult;
}

test('any plan survives the rows of EXPLAIN QUERY PLAN', () => {
  const plans = createPlanArbitrary({
    operation: fc.constantFrom('SCAN', 'SEARCH', 'MATERIALIZE'),
    target: fc.constantFrom('orders', 'order lines', '(subquery-1)'),
    detail: fc.constantFrom(undefined, 'USING INDEX by_id (id=?)', 'VIRTUAL TABLE INDEX 1:'),
  });
  const property = fc.property(plans, (root) => {
    expect(sqlitePlan.explainFormat.parsePlan(createResult(root)).roots).toMatchObject([root]);
  });

  fc.assert(property, { seed: 1 });
});

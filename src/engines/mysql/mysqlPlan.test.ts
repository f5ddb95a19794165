import fc from 'fast-check';
import type { StatementResult } from '../../../modules/database-driver/src';
import { createPlanArbitrary } from '../../../test/setup/schema/createPlanArbitrary';
import type { PlanNode } from '../sql/plan/Plan';
import { mysqlPlan } from './mysqlPlan';

function formatTree({ operation, target, rowCount, children }: PlanNode, indentation = ''): string {
  const line = `${indentation}-> ${operation} on ${target}  (cost=1.5 rows=${rowCount})\n`;
  return line + children.map((child) => formatTree(child, `${indentation}    `)).join('');
}

test('any plan survives the tree format', () => {
  const plans = createPlanArbitrary({
    operation: fc.constantFrom('Table scan', 'Index lookup', 'Materialize'),
    target: fc.constantFrom('orders', '<union temporary>'),
    rowCount: fc.nat(),
  });
  const property = fc.property(plans, (root) => {
    const { roots } = mysqlPlan.explainFormat.parsePlan({ rows: [[formatTree(root)]] } as StatementResult);

    expect(roots).toMatchObject([root]);
  });

  fc.assert(property, { seed: 1 });
});

import fc from 'fast-check';
import type { StatementResult } from '../../../modules/database-driver/src';
import type { PlanNode } from '../sql/plan/Plan';
import { mysqlPlan } from './mysqlPlan';

const { node: nodes } = fc.letrec<{ node: PlanNode }>((tie) => ({
  node: fc.record({
    operation: fc.constantFrom('Table scan', 'Index lookup', 'Materialize'),
    target: fc.constantFrom('orders', '<union temporary>'),
    rowCount: fc.nat(),
    children: fc.oneof({ maxDepth: 4 }, fc.constant([]), fc.array(tie('node'), { maxLength: 3 })),
  }),
}));

function formatTree({ operation, target, rowCount, children }: PlanNode, indentation = ''): string {
  const line = `${indentation}-> ${operation} on ${target}  (cost=1.5 rows=${rowCount})\n`;
  return line + children.map((child) => formatTree(child, `${indentation}    `)).join('');
}

test('any plan survives the tree format', () => {
  const property = fc.property(nodes, (root) => {
    const { roots } = mysqlPlan.explainFormat.parsePlan({ rows: [[formatTree(root)]] } as StatementResult);

    expect(roots).toMatchObject([root]);
  });

  fc.assert(property, { seed: 1 });
});

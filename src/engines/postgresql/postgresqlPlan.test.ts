import fc from 'fast-check';
import type { StatementResult } from '../../../modules/database-driver/src';
import { createPlanArbitrary } from '../../../test/setup/schema/createPlanArbitrary';
import type { PlanNode } from '../sql/plan/Plan';
import { postgresqlPlan } from './postgresqlPlan';

function getTotalCost({ cost = 0, children }: PlanNode): number {
  return children.reduce((total, child) => total + getTotalCost(child), cost);
}

function createRawNode(node: PlanNode): object {
  return {
    'Node Type': node.operation,
    'Relation Name': node.target,
    'Plan Rows': node.rowCount,
    'Total Cost': getTotalCost(node),
    Plans: node.children.map(createRawNode),
  };
}

test('any plan survives the JSON format, whose costs are cumulative', () => {
  const plans = createPlanArbitrary({
    operation: fc.constantFrom('Seq Scan', 'Hash Join', 'Aggregate'),
    target: fc.string({ minLength: 1 }),
    rowCount: fc.nat(),
    cost: fc.nat(),
  });
  const property = fc.property(plans, (root) => {
    const result = { rows: [[JSON.stringify([{ Plan: createRawNode(root) }])]] } as StatementResult;

    expect(postgresqlPlan.explainFormat.parsePlan(result).roots).toMatchObject([root]);
  });

  fc.assert(property, { seed: 1 });
});

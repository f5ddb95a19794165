import fc from 'fast-check';
import type { PlanNode } from '../../../src/engines/sql/plan/Plan';

type FieldArbitraries = { [Key in keyof Omit<PlanNode, 'children'>]: fc.Arbitrary<PlanNode[Key]> };

/** Generates trees of plan nodes that have `fields`. */
export function createPlanArbitrary(fields: FieldArbitraries): fc.Arbitrary<PlanNode> {
  return fc.letrec<{ node: PlanNode }>((tie) => ({
    node: fc.record({
      ...fields,
      children: fc.oneof({ maxDepth: 4 }, fc.constant([]), fc.array(tie('node'), { maxLength: 3 })),
    }),
  })).node;
}

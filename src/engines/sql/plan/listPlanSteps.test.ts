import { listPlanSteps } from './listPlanSteps';
import type { PlanNode } from './Plan';
import { subtractChildTotals } from './subtractChildTotals';

function createNode(figures: Partial<PlanNode>, ...children: PlanNode[]): PlanNode {
  return { operation: 'Step', ...figures, children };
}

function listSteps(root: PlanNode) {
  return listPlanSteps({ roots: [subtractChildTotals(root)], rawText: '' });
}

test('a share excludes the children, also below a node without figures', () => {
  const root = createNode({ cost: 100 }, createNode({ cost: 60 }), createNode({}, createNode({ cost: 30 })));

  expect(listSteps(root).map((step) => step.share)).toEqual([0.1, 0.6, null, 0.3]);
});

test('the slowest node is chosen by time when there is also a cost', () => {
  const root = createNode({ cost: 100, timeMs: 10 }, createNode({ cost: 1, timeMs: 9 }));

  expect(listSteps(root).map((step) => step.hasLargestShare)).toEqual([false, true]);
});

test('a node that costs less than its input has no share', () => {
  expect(listSteps(createNode({ cost: 1 }, createNode({ cost: 50 }))).map((step) => step.share)).toEqual([0, 1]);
});

test('a plan without figures has no slowest node', () => {
  expect(listSteps(createNode({}, createNode({}))).map((step) => step.hasLargestShare)).toEqual([false, false]);
});

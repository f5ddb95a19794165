import type { PlanNode } from './Plan';

type CumulativeMetric = 'cost' | 'timeMs';

function getChildTotal(node: PlanNode, metric: CumulativeMetric): number {
  return node.children.reduce((total, child) => total + (child[metric] ?? getChildTotal(child, metric)), 0);
}

function getOwnValue(node: PlanNode, metric: CumulativeMetric): number | undefined {
  const total = node[metric];
  // A LIMIT stops its input early, so its total can be less than that of its child.
  return total === undefined ? undefined : Math.max(0, total - getChildTotal(node, metric));
}

/** Converts a tree whose costs and times include those of the children, as engines report them. */
export function subtractChildTotals(node: PlanNode): PlanNode {
  return {
    ...node,
    cost: getOwnValue(node, 'cost'),
    timeMs: getOwnValue(node, 'timeMs'),
    children: node.children.map(subtractChildTotals),
  };
}

import type { Plan, PlanNode } from './Plan';

const METRICS = ['timeMs', 'cost', 'rowCount'] as const;

export type PlanMetric = (typeof METRICS)[number];

export interface PlanStep extends PlanNode {
  depth: number;
  /** The node's fraction of the plan's metric, or null when the engine reports no value for it. */
  share: number | null;
  hasLargestShare: boolean;
}

function flattenNodes(nodes: PlanNode[], depth: number): (PlanNode & { depth: number })[] {
  return nodes.flatMap((node) => [{ ...node, depth }, ...flattenNodes(node.children, depth + 1)]);
}

/** Returns the most telling figure that the plan has. SQLite's plans have none. */
export function getPlanMetric(plan: Plan): PlanMetric | undefined {
  const nodes = flattenNodes(plan.roots, 0);
  return METRICS.find((metric) => nodes.some((node) => node[metric] !== undefined));
}

/** Returns the nodes in depth-first order. */
export function listPlanSteps(plan: Plan): PlanStep[] {
  const nodes = flattenNodes(plan.roots, 0);
  const metric = getPlanMetric(plan);
  const values = nodes.map((node) => metric && node[metric]);
  const total = values.reduce<number>((sum, value) => sum + (value ?? 0), 0);
  const largestIndex = values.indexOf(Math.max(...values.map((value) => value ?? 0)));

  return nodes.map((node, index) => {
    const value = values[index];
    return {
      ...node,
      share: value === undefined || total === 0 ? null : value / total,
      hasLargestShare: index === largestIndex && total > 0 && nodes.length > 1,
    };
  });
}

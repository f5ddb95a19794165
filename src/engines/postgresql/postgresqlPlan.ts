import * as v from 'valibot';
import type { StatementResult } from '../../../modules/database-driver/src';
import type { Plan, PlanDialect, PlanNode } from '../sql/plan/Plan';
import { readPlanText } from '../sql/plan/readPlanText';
import { subtractChildTotals } from '../sql/plan/subtractChildTotals';

const stepSchema = v.looseObject({
  'Node Type': v.string(),
  'Total Cost': v.number(),
  'Plan Rows': v.number(),
  'Actual Total Time': v.optional(v.number()),
  'Actual Rows': v.optional(v.number()),
  'Actual Loops': v.optional(v.number(), 1),
  'Workers Launched': v.optional(v.number(), 0),
  'Subplan Name': v.optional(v.string()),
});

type RawNode = v.InferOutput<typeof stepSchema> & { Plans?: RawNode[] };

const nodeSchema: v.GenericSchema<unknown, RawNode> = v.looseObject({
  ...stepSchema.entries,
  Plans: v.optional(v.array(v.lazy(() => nodeSchema))),
});
const planSchema = v.array(v.object({ Plan: nodeSchema, 'Execution Time': v.optional(v.number()) }));

const STRATEGY_PREFIXES: Record<string, string> = { Hashed: 'Hash', Sorted: 'Group', Mixed: 'Mixed' };
const TARGET_KEYS = ['Relation Name', 'CTE Name', 'Function Name', 'Index Name'];
const DETAIL_KEYS = [
  'Subplan Name',
  'Sort Key',
  'Group Key',
  'Hash Cond',
  'Merge Cond',
  'Index Cond',
  'Join Filter',
  'Filter',
];

function joinValues(node: RawNode, keys: string[]): string | undefined {
  return keys.flatMap((key) => node[key] ?? []).join(', ') || undefined;
}

function getOperation(node: RawNode): string {
  const type = node['Node Type'];
  if (type === 'ModifyTable') return String(node.Operation);
  const strategyPrefix = type === 'Aggregate' ? STRATEGY_PREFIXES[String(node.Strategy)] : undefined;
  if (strategyPrefix) return `${strategyPrefix} ${type}`;
  const joinType = node['Join Type'] ?? 'Inner';
  return joinType === 'Inner' ? type : `${type} (${String(joinType)})`;
}

/** Rows and times are averages for one loop. Parallel workers count as loops, but they run at the same time. */
function convertNode(node: RawNode, processCount: number): PlanNode {
  const { 'Actual Loops': loopCount, 'Actual Rows': actualRowCount, 'Actual Total Time': loopTimeMs } = node;
  return {
    operation: getOperation(node),
    target: joinValues(node, TARGET_KEYS),
    detail: joinValues(node, DETAIL_KEYS),
    rowCount: actualRowCount === undefined ? node['Plan Rows'] : actualRowCount * loopCount,
    cost: node['Total Cost'],
    timeMs: loopTimeMs === undefined ? undefined : (loopTimeMs * loopCount) / Math.min(processCount, loopCount || 1),
    isFullScan: node['Node Type'] === 'Seq Scan',
    children: (node.Plans ?? []).map((child) => convertNode(child, processCount + node['Workers Launched'])),
  };
}

function listNodes(nodes: RawNode[]): RawNode[] {
  return nodes.flatMap((node) => [node, ...listNodes(node.Plans ?? [])]);
}

/** A CTE runs inside the scan that first reads it. Left beside that scan, its time would be counted twice. */
function moveCommonTablesUnderScans(root: RawNode): void {
  for (const parent of listNodes([root])) {
    for (const subplan of parent.Plans?.filter((child) => child['Subplan Name']?.startsWith('CTE ')) ?? []) {
      const siblings = parent.Plans?.filter((child) => child !== subplan) ?? [];
      const [slowestScan] = listNodes(siblings)
        .filter((node) => `CTE ${String(node['CTE Name'])}` === subplan['Subplan Name'])
        .sort((first, second) => (second['Actual Total Time'] ?? 0) - (first['Actual Total Time'] ?? 0));
      if (!slowestScan) continue;
      slowestScan.Plans = [...(slowestScan.Plans ?? []), subplan];
      parent.Plans = siblings;
    }
  }
}

function parsePlan(result: StatementResult): Plan {
  const rawText = readPlanText(result);
  const plans = v.parse(planSchema, JSON.parse(rawText));
  const totalTimeMs = plans[0]?.['Execution Time'];
  if (totalTimeMs !== undefined) plans.forEach((plan) => moveCommonTablesUnderScans(plan.Plan));
  const roots = plans.map((plan) => subtractChildTotals(convertNode(plan.Plan, 1)));
  return { roots, totalCost: plans[0]?.Plan['Total Cost'], totalTimeMs, rawText };
}

export const postgresqlPlan: PlanDialect = {
  explainFormat: { prefix: 'EXPLAIN (FORMAT JSON)', parsePlan },
  analyzeFormat: { prefix: 'EXPLAIN (ANALYZE, BUFFERS, FORMAT JSON)', parsePlan },
};

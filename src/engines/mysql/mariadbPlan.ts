import { findNodeAtLocation, type Node, parseTree } from 'jsonc-parser';
import type { StatementResult } from '../../../modules/database-driver/src';
import type { Plan, PlanDialect, PlanNode } from '../sql/plan/Plan';
import { readPlanText } from '../sql/plan/readPlanText';
import { describeTableAccess } from './describeTableAccess';

/** The JSON keys that are steps of the plan. Any other key only groups its children. */
const OPERATIONS: Record<string, string> = {
  query_block: 'Select',
  nested_loop: 'Nested loop',
  'block-nl-join': 'Block nested loop',
  filesort: 'Sort',
  temporary_table: 'Temporary table',
  materialized: 'Materialize',
  union_result: 'Union',
  recursive_union: 'Recursive union',
  subqueries: 'Subqueries',
  duplicates_removal: 'Remove duplicates',
  window_functions_computation: 'Window',
};

function findText(node: Node, key: string): string | null {
  const value: unknown = findNodeAtLocation(node, [key])?.value;
  return typeof value === 'string' ? value : null;
}

function findNumber(node: Node | undefined, ...path: string[]): number | undefined {
  const value: unknown = node && findNodeAtLocation(node, path)?.value;
  return typeof value === 'number' ? value : undefined;
}

function convertTable(table: Node, children: PlanNode[]): PlanNode {
  const actualRowCount = findNumber(table, 'r_rows');
  const tableTimeMs = findNumber(table, 'r_table_time_ms') ?? findNumber(table, 'r_total_time_ms');
  const loopCount = findNumber(table, 'r_loops') ?? 1;
  const access = {
    ...describeTableAccess(findText(table, 'access_type'), findText(table, 'table_name'), findText(table, 'key')),
    detail: findText(table, 'attached_condition') ?? findText(table, 'message') ?? undefined,
    rowCount: actualRowCount === undefined ? findNumber(table, 'rows') : actualRowCount * loopCount,
    cost: findNumber(table, 'cost'),
    timeMs: tableTimeMs === undefined ? undefined : tableTimeMs + (findNumber(table, 'r_other_time_ms') ?? 0),
    children,
  };
  if (findNumber(table, 'update')) return { operation: 'Update', children: [access] };
  return findNumber(table, 'delete') ? { operation: 'Delete', children: [access] } : access;
}

function convertProperty(property: Node): PlanNode[] {
  const [keyNode, value] = property.children ?? [];
  if (!keyNode || !value) return [];
  const key = String(keyNode.value);
  const children = convertValue(value);
  if (key === 'table') return [convertTable(value, children)];

  const operation = OPERATIONS[key];
  if (!operation || (key === 'nested_loop' && children.length === 1)) return children;
  const timeMs = key === 'filesort' ? findNumber(value, 'r_total_time_ms') : undefined;
  return [
    { operation, detail: findText(value, 'sort_key') ?? findText(value, 'operation') ?? undefined, timeMs, children },
  ];
}

function convertValue(value: Node): PlanNode[] {
  return (value.children ?? []).flatMap(value.type === 'object' ? convertProperty : convertValue);
}

/** Reads a syntax tree, because before 10.8 a join repeats the key `table`, of which `JSON.parse` keeps only the last. */
function parsePlan(result: StatementResult): Plan {
  const rawText = readPlanText(result);
  const root = parseTree(rawText);
  return {
    roots: root ? convertValue(root) : [],
    totalCost: findNumber(root, 'query_block', 'cost'),
    totalTimeMs: findNumber(root, 'query_block', 'r_total_time_ms'),
    rawText,
  };
}

export const mariadbPlan: PlanDialect = {
  explainFormat: { prefix: 'EXPLAIN FORMAT=JSON', parsePlan },
  analyzeFormat: { prefix: 'ANALYZE FORMAT=JSON', parsePlan },
};

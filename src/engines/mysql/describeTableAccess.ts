import type { PlanNode } from '../sql/plan/Plan';

/** The wording of MySQL's tree format for each access type. */
const OPERATIONS: Record<string, string> = {
  ALL: 'Table scan',
  hash_ALL: 'Table scan',
  index: 'Index scan',
  range: 'Index range scan',
  index_merge: 'Index merge',
  fulltext: 'Full-text index search',
  eq_ref: 'Single-row index lookup',
  const: 'Constant row',
  system: 'Constant row',
};

export function describeTableAccess(
  accessType: string | null,
  tableName: string | null,
  indexName: string | null,
): Pick<PlanNode, 'operation' | 'target' | 'isFullScan'> {
  const operation = accessType === null ? 'Result' : (OPERATIONS[accessType] ?? 'Index lookup');
  return {
    operation,
    target: [tableName, indexName].filter(Boolean).join(', ') || undefined,
    // A name such as <derived2> is a temporary table that the statement itself built.
    isFullScan: (operation === 'Table scan' || operation === 'Index scan') && !tableName?.startsWith('<'),
  };
}

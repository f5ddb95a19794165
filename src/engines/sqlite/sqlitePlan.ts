import type { StatementResult } from '../../../modules/database-driver/src';
import { readRecords } from '../sql/catalog/queryRecords';
import type { Plan, PlanDialect, PlanNode } from '../sql/plan/Plan';

const ACCESS_PATTERN =
  /^(SCAN|SEARCH|MATERIALIZE|CO-ROUTINE) (?!(?:\d+ )?CONSTANT ROW)(.+?)(?: ((?:USING|VIRTUAL|LEFT-JOIN).*))?$/;

function parsePlan(result: StatementResult): Plan {
  const roots: PlanNode[] = [];
  const entriesById = new Map<number | null, { node: PlanNode; depth: number }>();
  const temporaryNames = new Set<string | undefined>();
  const rawLines: string[] = [];

  for (const record of readRecords(result)) {
    const description = record.getText('detail');
    const [, operation = description, target, detail] = ACCESS_PATTERN.exec(description) ?? [];
    if (operation === 'MATERIALIZE' || operation === 'CO-ROUTINE') temporaryNames.add(target);
    const isFullScan = operation === 'SCAN' && !temporaryNames.has(target) && !detail?.startsWith('VIRTUAL');
    const node = { operation, target, detail, isFullScan, children: [] };

    const parent = entriesById.get(record.findNumber('parent'));
    const depth = parent ? parent.depth + 1 : 0;
    (parent?.node.children ?? roots).push(node);
    entriesById.set(record.findNumber('id'), { node, depth });
    rawLines.push('  '.repeat(depth) + description);
  }
  return { roots, rawText: rawLines.join('\n') };
}

export const sqlitePlan: PlanDialect = {
  explainFormat: { prefix: 'EXPLAIN QUERY PLAN', parsePlan },
  analyzeFormat: null,
};

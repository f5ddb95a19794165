import type { StatementResult } from '../../../modules/database-driver/src';
import { readRecords } from '../sql/catalog/queryRecords';
import type { Plan, PlanDialect, PlanNode } from '../sql/plan/Plan';
import { readPlanText } from '../sql/plan/readPlanText';
import { subtractChildTotals } from '../sql/plan/subtractChildTotals';
import { describeTableAccess } from './describeTableAccess';

const LINE_PATTERN = /^( *)-> (?!<not executable)(.*)$/gm;
const FIGURES_START_PATTERN = / +\((?:cost=|rows=|actual time=|never executed\))/;
const ESTIMATE_PATTERN = /\((?:cost=(?:\S+\.\.)?(\S+) )?rows=([^\s)]+)\)/;
const MEASUREMENT_PATTERN = /\(actual time=\S+\.\.(\S+) rows=(\S+) loops=([^\s)]+)\)/;
/** Splits `Index lookup on o using by_customer (customer_id = c.id)` into operation, table, index and detail. */
const DESCRIPTION_PATTERN = /^(.*?)(?: on (<[^>]+>|\S+)(?: using (\S+))?)?(?:(?:[:,] | over | (?=\())(.*))?$/;

function readFigures(line: string): Pick<PlanNode, 'cost' | 'rowCount' | 'timeMs'> {
  const [, costText, estimatedRowText] = ESTIMATE_PATTERN.exec(line) ?? [];
  const cost = costText === undefined ? undefined : Number(costText);
  if (line.endsWith('(never executed)')) return { cost, rowCount: 0, timeMs: 0 };
  const measurement = MEASUREMENT_PATTERN.exec(line);
  if (!measurement) return { cost, rowCount: estimatedRowText === undefined ? undefined : Number(estimatedRowText) };
  const loopCount = Number(measurement[3]);
  return { cost, timeMs: Number(measurement[1]) * loopCount, rowCount: Number(measurement[2]) * loopCount };
}

function parseTreeLine(line: string): PlanNode {
  const [description = ''] = line.split(FIGURES_START_PATTERN);
  const [, operation = description, tableName, indexName, detail] = DESCRIPTION_PATTERN.exec(description) ?? [];
  return {
    operation,
    target: indexName ? `${tableName}, ${indexName}` : tableName,
    detail,
    isFullScan: /^(?:Table|Index|Covering index) scan$/.test(operation),
    ...readFigures(line),
    children: [],
  };
}

function parseTree(result: StatementResult): Plan {
  const rawText = readPlanText(result);
  const roots: PlanNode[] = [];
  let ancestors: { indentation: string; node: PlanNode }[] = [];

  for (const [, indentation = '', line = ''] of rawText.matchAll(LINE_PATTERN)) {
    const node = parseTreeLine(line);
    ancestors = ancestors.filter((ancestor) => ancestor.indentation.length < indentation.length);
    const parent = ancestors.at(-1)?.node;
    // A scan with an input reads a temporary table that this statement built.
    if (parent) parent.isFullScan = false;
    (parent?.children ?? roots).push(node);
    ancestors.push({ indentation, node });
  }
  return { roots: roots.map(subtractChildTotals), totalCost: roots[0]?.cost, totalTimeMs: roots[0]?.timeMs, rawText };
}

function parseTable(result: StatementResult): Plan {
  const records = readRecords(result);
  const roots = records.map((record) => ({
    operation: record.getText('select_type'),
    children: [
      {
        ...describeTableAccess(record.findText('type'), record.findText('table'), record.findText('key')),
        detail: record.findText('Extra') ?? undefined,
        rowCount: record.findNumber('rows') ?? undefined,
        children: [],
      },
    ],
  }));
  const rawText = records
    .map((record) => result.columns.map(({ name }) => `${name}: ${record.findText(name) ?? 'NULL'}`).join('\n'))
    .join('\n\n');
  return { roots, rawText };
}

export const mysqlPlan: PlanDialect = {
  explainFormat: { prefix: 'EXPLAIN FORMAT=TREE', parsePlan: parseTree },
  // The tree format cannot describe a single-table UPDATE or DELETE, and servers before 8.0.16 lack it.
  fallback: { format: { prefix: 'EXPLAIN FORMAT=TRADITIONAL', parsePlan: parseTable }, engineCode: '1791' },
  analyzeFormat: { prefix: 'EXPLAIN ANALYZE FORMAT=TREE', parsePlan: parseTree },
};

import type { StatementResult } from '../../../../modules/database-driver/src';

export interface PlanNode {
  operation: string;
  /** The table or index that the node reads or writes. */
  target?: string;
  /** Conditions and keys. They can hold values that the engine read from rows. */
  detail?: string;
  rowCount?: number;
  /** Like `timeMs`, it excludes the node's children. */
  cost?: number;
  timeMs?: number;
  /** The node reads a table or an index from end to end. */
  isFullScan?: boolean;
  children: PlanNode[];
}

export interface Plan {
  roots: PlanNode[];
  totalCost?: number;
  /** Present only when the statement was executed. */
  totalTimeMs?: number;
  rawText: string;
}

export interface PlanFormat {
  /** Precedes the statement. */
  prefix: string;
  /** Returns a plan without roots when the format cannot describe the statement. */
  parsePlan(result: StatementResult): Plan;
}

export interface PlanDialect {
  explainFormat: PlanFormat;
  /** Used when `explainFormat` yields no plan, or the server refuses it with `engineCode`. */
  fallback?: { format: PlanFormat; engineCode: string };
  /** Null when the engine cannot measure a statement. */
  analyzeFormat: PlanFormat | null;
}

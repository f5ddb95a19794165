import type { ResultRecord } from '../catalog/queryRecords';

export interface EditDialect {
  beginSql: string;
  /** The suffix of a SELECT that locks its rows and reads their latest version. Empty where BEGIN takes the lock. */
  rowLockClause: string;
  /** The part of an INSERT after the table name that uses every column's default. */
  defaultValuesClause: string;
  /** For an engine that can alter a written value and report only a warning. */
  warningCheck: { sql: string; findDataLoss(warnings: ResultRecord[]): string | null } | null;
}

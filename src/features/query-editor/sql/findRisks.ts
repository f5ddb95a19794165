import type { ClassifiedStatement, DestructiveAction } from '../../../engines/sql/syntax/classifyStatement';

/** A statement that runs only after the user confirms it. */
export interface Risk {
  sql: string;
  destructiveAction: DestructiveAction | null;
  /** The statement is bound for production, and no transaction can undo it. */
  isIrreversible: boolean;
}

export function findRisks(statements: ClassifiedStatement[], isProduction: boolean): Risk[] {
  return statements
    .map((statement) => ({
      sql: statement.sql,
      destructiveAction: statement.destructiveAction,
      isIrreversible: isProduction && !statement.canRollBack,
    }))
    .filter((risk) => risk.destructiveAction !== null || risk.isIrreversible);
}

import type { Catalog } from '../../../engines/sql/catalog/Catalog';
import type { DestructiveAction, StatementClass } from '../../../engines/sql/syntax/classifyStatement';
import type { ScriptStatement } from '../../../engines/sql/syntax/splitScript';
import { getIdentifierName, tokenizeSql } from '../../../engines/sql/syntax/tokenizeSql';

export type ClassifiedStatement = ScriptStatement & StatementClass;

/** A statement that runs only after the user confirms it. */
export interface Risk {
  sql: string;
  destructiveAction: DestructiveAction | null;
  /** The statement is bound for production, and no transaction can undo it. */
  isIrreversible: boolean;
}

function mentionsName({ sql, lexer }: ScriptStatement, lowercaseNames: string[]): boolean {
  if (lowercaseNames.length === 0) return false;
  return tokenizeSql(sql, lexer).some((token) => lowercaseNames.includes(getIdentifierName(token).toLowerCase()));
}

export function findRisks(statements: ClassifiedStatement[], isProduction: boolean, catalog?: Catalog): Risk[] {
  const nonTransactionalNames = (catalog?.tables ?? [])
    .filter((table) => table.kind === 'table' && !table.canRollBack)
    .map((table) => table.name.toLowerCase());
  const canRollBack = (statement: ClassifiedStatement): boolean =>
    statement.canRollBack && !(statement.kind === 'dataChange' && mentionsName(statement, nonTransactionalNames));

  return statements
    .map((statement) => ({
      sql: statement.sql,
      destructiveAction: statement.destructiveAction,
      isIrreversible: isProduction && !canRollBack(statement),
    }))
    .filter((risk) => risk.destructiveAction !== null || risk.isIrreversible);
}

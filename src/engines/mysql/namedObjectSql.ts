import { formatMysqlLiteral } from './mysqlQuoting';

/** For a row of information_schema.TABLES. It is NULL for a view. */
export const HAS_TRANSACTIONS_SQL = `ENGINE IN (SELECT ENGINE FROM information_schema.ENGINES WHERE TRANSACTIONS = 'YES')`;

/** Returns a condition for the rows of information_schema that a script with the lowercase `names` can refer to. */
export function formatNameCondition(names: Iterable<string>, schemaColumn: string, nameColumn: string): string {
  const nameList = Array.from(new Set(names), (name) => formatMysqlLiteral(name)).join(', ');
  // Any name may be a schema: a qualifier, or the argument of USE.
  return `(${schemaColumn} = DATABASE() OR LOWER(${schemaColumn}) IN (${nameList})) AND LOWER(${nameColumn}) IN (${nameList})`;
}

import { runStatement, type SqlExecutor } from '../sql/SqlExecutor';
import type { ClassifiedStatement } from '../sql/syntax/classifyStatement';
import { listLowercaseNames } from '../sql/syntax/tokenizeSql';
import { formatMysqlLiteral } from './mysqlQuoting';

/** Returns the data changes that name a table whose storage engine, such as MyISAM, has no transactions. */
export async function findNonTransactionalChanges(
  executor: SqlExecutor,
  statements: ClassifiedStatement[],
): Promise<ClassifiedStatement[]> {
  if (!statements.some(({ kind }) => kind === 'dataChange')) return [];
  const namesByStatement = statements.map(({ sql, lexer }) => listLowercaseNames(sql, lexer));
  // Any name may be a schema: a qualifier, or the argument of USE.
  const nameList = Array.from(new Set(namesByStatement.flat()), (name) => formatMysqlLiteral(name)).join(', ');
  const { rows } = await runStatement(executor, {
    sql: `SELECT LOWER(TABLE_NAME) FROM information_schema.TABLES
      WHERE (TABLE_SCHEMA = DATABASE() OR LOWER(TABLE_SCHEMA) IN (${nameList})) AND LOWER(TABLE_NAME) IN (${nameList})
        AND ENGINE NOT IN (SELECT ENGINE FROM information_schema.ENGINES WHERE TRANSACTIONS = 'YES')`,
  });
  const tableNames = new Set(rows.flat());
  return statements.filter(
    ({ kind }, index) => kind === 'dataChange' && namesByStatement[index]?.some((name) => tableNames.has(name)),
  );
}

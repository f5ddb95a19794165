import type { SqlExecutor } from '../sql/SqlExecutor';
import type { ClassifiedStatement } from '../sql/syntax/classifyStatement';
import { listLowercaseNames } from '../sql/syntax/tokenizeSql';
import { formatNameCondition, HAS_TRANSACTIONS_SQL } from './namedObjectSql';

/**
 * False when a change names a table without transactions, or a view, a table with a trigger or a stored function, each
 * of which can write to such a table. Also false whenever that cannot be known.
 */
export async function canBatchChanges(executor: SqlExecutor, statements: ClassifiedStatement[]): Promise<boolean> {
  // DDL or a CALL could outdate the answer.
  if (statements.some(({ canRollBack }) => !canRollBack)) return false;

  const names = statements.flatMap(({ kind, sql, lexer }) => (kind === 'read' ? [] : listLowercaseNames(sql, lexer)));
  const sources = [
    `TABLES WHERE ${formatNameCondition(names, 'TABLE_SCHEMA', 'TABLE_NAME')} AND (${HAS_TRANSACTIONS_SQL}) IS NOT TRUE`,
    `TRIGGERS WHERE ${formatNameCondition(names, 'EVENT_OBJECT_SCHEMA', 'EVENT_OBJECT_TABLE')}`,
    `ROUTINES WHERE ${formatNameCondition(names, 'ROUTINE_SCHEMA', 'ROUTINE_NAME')}`,
  ];
  const sql = sources.map((source) => `SELECT 1 FROM information_schema.${source}`).join(' UNION ALL ');
  const { results } = await executor.query([{ sql }]);
  return results[0]?.rows.length === 0;
}

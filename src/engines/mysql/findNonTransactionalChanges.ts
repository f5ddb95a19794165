import { queryRecords } from '../sql/catalog/queryRecords';
import type { SqlExecutor } from '../sql/SqlExecutor';
import type { ClassifiedStatement } from '../sql/syntax/classifyStatement';
import { listLowercaseNames } from '../sql/syntax/tokenizeSql';
import { defaultLexer } from './mysqlLexers';
import { formatNameCondition, HAS_TRANSACTIONS_SQL } from './namedObjectSql';

/**
 * Returns the lowercase names of the tables without transactions that `names` lead to, and of the updatable views
 * that use them. Each level of views costs one more round trip.
 */
async function loadNonTransactionalNames(executor: SqlExecutor, names: Set<string>): Promise<Set<string>> {
  const isNamed = formatNameCondition(names, 'TABLE_SCHEMA', 'TABLE_NAME');
  const records = await queryRecords(executor, {
    tables: {
      sql: `SELECT LOWER(TABLE_NAME) AS name FROM information_schema.TABLES
        WHERE ${isNamed} AND NOT (${HAS_TRANSACTIONS_SQL})`,
    },
    // The definition is empty without the SHOW VIEW privilege.
    views: {
      sql: `SELECT LOWER(TABLE_NAME) AS name, VIEW_DEFINITION AS definition FROM information_schema.VIEWS
        WHERE ${isNamed} AND IS_UPDATABLE = 'YES'`,
    },
  });
  const views = records.views.map((record) => ({
    name: record.getText('name'),
    usedNames: listLowercaseNames(record.getText('definition'), defaultLexer),
  }));
  const reachableNames = new Set([...names, ...views.flatMap((view) => view.usedNames)]);
  if (reachableNames.size > names.size) return loadNonTransactionalNames(executor, reachableNames);

  const foundNames = new Set(records.tables.map((record) => record.getText('name')));
  // The iteration also visits the names that it adds, and so finds a view of a view.
  for (const name of foundNames) {
    for (const view of views) if (view.usedNames.includes(name)) foundNames.add(view.name);
  }
  return foundNames;
}

/** Returns the data changes that name a table without transactions, such as a MyISAM table, or a view of one. */
export async function findNonTransactionalChanges(
  executor: SqlExecutor,
  statements: ClassifiedStatement[],
): Promise<ClassifiedStatement[]> {
  if (!statements.some(({ kind }) => kind === 'dataChange')) return [];
  const namesByStatement = statements.map(({ sql, lexer }) => listLowercaseNames(sql, lexer));
  const foundNames = await loadNonTransactionalNames(executor, new Set(namesByStatement.flat()));
  return statements.filter(
    ({ kind }, index) => kind === 'dataChange' && namesByStatement[index]?.some((name) => foundNames.has(name)),
  );
}

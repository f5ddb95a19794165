import { runStatement, type SqlExecutor } from '../sql/SqlExecutor';
import type { ClassifiedStatement } from '../sql/syntax/classifyStatement';
import { listLowercaseNames, tokenizeSql } from '../sql/syntax/tokenizeSql';

/** Selects the procedures that end a transaction, and those that call one of them. */
const COMMITTING_PROCEDURES_SQL = String.raw`
  WITH RECURSIVE procedures AS (
    SELECT lower(proname) AS name, lower(regexp_replace(prosrc, $$--[^\n]*$$, '', 'g')) AS body
    FROM pg_catalog.pg_proc WHERE prokind = 'p'
  ), committing AS (
    SELECT name FROM procedures WHERE body ~ $$\m(commit|rollback)\s*(;|\(|and\s+(no\s+)?chain)$$
    UNION
    SELECT caller.name FROM procedures caller
    JOIN committing ON committing.name = ANY (regexp_split_to_array(caller.body, $$\W+$$))
  )
  SELECT name FROM committing`;

const OPENING_QUOTE_PATTERN = /^(?:\$[^$]*\$|E?')/i;

/** Includes the names in the body of a DO block, which is a string. */
function listNames({ sql, lexer }: ClassifiedStatement): string[] {
  if (/^CALL\b/i.test(sql)) return listLowercaseNames(sql, lexer);
  if (!/^DO\b/i.test(sql)) return [];
  return tokenizeSql(sql, lexer)
    .filter((token) => token.kind === 'string')
    .flatMap((token) => listLowercaseNames(token.text.replace(OPENING_QUOTE_PATTERN, ''), lexer));
}

/** Returns each CALL and DO that commits by itself, which the server allows only outside a transaction. */
export async function findCommittingStatements(
  executor: SqlExecutor,
  statements: ClassifiedStatement[],
): Promise<ClassifiedStatement[]> {
  const namesByStatement = statements.map(listNames);
  const hasCall = namesByStatement.some((names) => names.includes('call'));
  const procedureRows = hasCall ? (await runStatement(executor, { sql: COMMITTING_PROCEDURES_SQL })).rows : [];
  const committingNames = new Set(['commit', 'rollback', ...procedureRows.flat()]);
  return statements.filter((_, index) => namesByStatement[index]?.some((name) => committingNames.has(name)));
}

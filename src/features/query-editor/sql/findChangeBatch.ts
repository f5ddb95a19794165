import { readsDiagnostics } from './readsDiagnostics';

/** A smaller batch would not make up for the round trip of `canBatchChanges`. */
const MIN_BATCH_SIZE = 3;
const MAX_BATCH_SIZE = 100;
const MAX_BATCH_TEXT_LENGTH = 250_000;

const CHANGE_PATTERN = /^(?:INSERT|UPDATE|DELETE)\b/i;
const UNBATCHABLE_PATTERNS = [
  // MySQL would run the text after it as another statement.
  /;/,
  // The results of a batch share one byte limit.
  /\bRETURNING\b/i,
  // The MySQL driver would not read the warnings of the previous statement.
  /ROW_COUNT|FOUND_ROWS/i,
];

function isBatchable(sql: string, nextSql = ''): boolean {
  const isPlainChange = CHANGE_PATTERN.test(sql) && !UNBATCHABLE_PATTERNS.some((pattern) => pattern.test(sql));
  return isPlainChange && !readsDiagnostics(sql) && !readsDiagnostics(nextSql);
}

/** Returns the consecutive changes from `startIndex` on that can share one request, or null if there are too few. */
export function findChangeBatch<Statement extends { sql: string }>(
  statements: Statement[],
  startIndex: number,
): Statement[] | null {
  const batch: Statement[] = [];
  let textLength = 0;
  for (const statement of statements.slice(startIndex, startIndex + MAX_BATCH_SIZE)) {
    const nextStatement = statements[startIndex + batch.length + 1];
    textLength += statement.sql.length;
    if (textLength > MAX_BATCH_TEXT_LENGTH || !isBatchable(statement.sql, nextStatement?.sql)) break;
    batch.push(statement);
  }
  return batch.length >= MIN_BATCH_SIZE ? batch : null;
}

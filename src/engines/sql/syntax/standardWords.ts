const STANDARD_KEYWORDS = `
  SELECT FROM WHERE AND OR NOT NULL AS ON JOIN LEFT INNER ORDER GROUP BY LIMIT OFFSET HAVING DISTINCT IN IS LIKE BETWEEN
  EXISTS DESC ASC INSERT INTO VALUES UPDATE SET DELETE WITH CASE WHEN THEN ELSE END UNION ALL CREATE TABLE VIEW INDEX
  ALTER ADD COLUMN DROP RENAME TO PRIMARY KEY FOREIGN REFERENCES UNIQUE CHECK DEFAULT CONSTRAINT CASCADE RESTRICT BEGIN
  COMMIT ROLLBACK SAVEPOINT RELEASE TRANSACTION EXPLAIN ANALYZE RIGHT FULL OUTER CROSS NATURAL USING INTERSECT EXCEPT
  RECURSIVE OVER PARTITION WINDOW ROWS RANGE UNBOUNDED PRECEDING FOLLOWING CURRENT ROW TRUE FALSE IF TRIGGER BEFORE AFTER
  FOR EACH TEMPORARY COLLATE ESCAPE GENERATED ALWAYS STORED CURRENT_DATE CURRENT_TIME CURRENT_TIMESTAMP INTEGER INT
  BIGINT SMALLINT NUMERIC DECIMAL REAL FLOAT DOUBLE BOOLEAN TEXT VARCHAR CHAR DATE TIME TIMESTAMP`;

const STANDARD_FUNCTION_NAMES = `
  count sum avg min max coalesce nullif cast lower upper length trim ltrim rtrim replace substr substring concat
  concat_ws round abs sign row_number rank dense_rank lag lead first_value last_value nth_value ntile percent_rank
  cume_dist`;

export function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}

/** Returns the keywords that all engines share, followed by the whitespace-separated `engineKeywords`. */
export function createKeywordSet(engineKeywords: string): ReadonlySet<string> {
  return createWordSet(`${STANDARD_KEYWORDS} ${engineKeywords}`);
}

/** Returns the functions that all engines share, followed by the whitespace-separated `engineFunctionNames`. */
export function createFunctionNameSet(engineFunctionNames: string): ReadonlySet<string> {
  return createWordSet(`${STANDARD_FUNCTION_NAMES} ${engineFunctionNames}`);
}

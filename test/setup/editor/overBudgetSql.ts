/** Returns 4.2 million NULLs, which is slightly more than one run keeps. */
export const OVER_BUDGET_SQL = `WITH RECURSIVE ids(id) AS (SELECT 1 UNION ALL SELECT id + 1 FROM ids LIMIT 4200)
  SELECT ${Array(1000).fill('NULL').join()} FROM ids`;

/**
 * Returns an expression for the shortest decimal number that identifies the FLOAT in column `quotedName`. The server
 * prints a FLOAT with 6 digits, so that a stored 1234567 would be shown, copied and exported as 1234570.
 */
export function formatExactFloat(quotedName: string): string {
  const value = `(${quotedName} + 0e0)`;
  const magnitude = `GREATEST(ABS(${value}), 1e-45)`;
  const halfSpacing = `POW(2, FLOOR(LOG2(${magnitude})) - 24)`;
  const candidates = [
    `(CAST(${quotedName} AS CHAR) + 0e0)`,
    ...[7, 8, 9].map((digitCount) => `ROUND(${value}, ${digitCount - 1} - FLOOR(LOG10(${magnitude})))`),
  ];
  const branches = candidates.map(
    (candidate) => `WHEN ABS(${candidate} - ${value}) < ${halfSpacing} THEN ${candidate}`,
  );
  return `CASE ${branches.join(' ')} ELSE ${value} END`;
}

/** The server refuses a greater number, even one that rounds to this. */
const MAX_FLOAT = '3.4028234663852886e38';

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
    ...[7, 8, 9].map((digitCount) => {
      // ROUND with a digit count leaves binary noise in very small and very large numbers.
      const exponent = `FLOOR(LOG10(${magnitude})) - ${digitCount - 1}`;
      return `(CONCAT(ROUND(${value} / POW(10, ${exponent})), 'e', ${exponent}) + 0e0)`;
    }),
  ];
  const branches = candidates.map(
    (candidate) => `WHEN ABS(${candidate} - ${value}) < ${halfSpacing} THEN ${candidate}`,
  );
  return `CASE WHEN ABS(${value}) = ${MAX_FLOAT} THEN ${value} ${branches.join(' ')} ELSE ${value} END`;
}

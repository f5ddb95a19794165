const DIAGNOSTICS_PATTERN =
  /\b(?:ROW_COUNT|FOUND_ROWS)\s*\(|@@(?:SESSION\.)?(?:WARNING|ERROR)_COUNT\b|^GET\b|^SHOW\s+(?:WARNINGS|ERRORS|COUNT)\b/i;

/**
 * True when `sql` reads MySQL's report on the previous statement. The driver's own commands replace that report, and
 * it sends one when the row limit changes, and can send one where a batch begins or ends.
 */
export function readsDiagnostics(sql: string): boolean {
  return DIAGNOSTICS_PATTERN.test(sql);
}

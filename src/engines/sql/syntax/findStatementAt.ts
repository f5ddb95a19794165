import type { ScriptStatement } from './splitScript';

/** Between two statements, the cursor belongs to the earlier one unless only the later one shares its line. */
export function findStatementAt(
  text: string,
  statements: ScriptStatement[],
  cursorIndex: number,
): ScriptStatement | undefined {
  const earlier = statements.filter((statement) => statement.start <= cursorIndex).at(-1);
  const later = statements.find((statement) => statement.start > cursorIndex);
  if (!earlier || !later) return earlier ?? later;
  const sharesEarlierLine = !text.slice(earlier.end, cursorIndex).includes('\n');
  const sharesLaterLine = !text.slice(cursorIndex, later.start).includes('\n');
  return sharesLaterLine && !sharesEarlierLine ? later : earlier;
}

import { splitCommandLines } from './splitCommandLines';

/** Returns the range from the first to the last argument of the line that the cursor is on. */
export function findLineRange(text: string, cursorIndex: number): { start: number; end: number } | undefined {
  const ranges = splitCommandLines(text).map((line) => ({ start: line[0]?.start ?? 0, end: line.at(-1)?.end ?? 0 }));
  const previous = ranges.filter(({ start }) => start <= cursorIndex).at(-1);
  if (previous && !/[\r\n]/.test(text.slice(previous.end, cursorIndex))) return previous;
  const next = ranges.find(({ start }) => start > cursorIndex);
  return next && !/[\r\n]/.test(text.slice(cursorIndex, next.start)) ? next : undefined;
}

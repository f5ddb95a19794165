import { useState } from 'react';
import type { IndexRange } from './gridLayout';

/**
 * Returns the range to mount and a listener for scroll offsets. A scroll event renders only when it changes the range.
 * `maxOffset` applies when the content shrinks, which does not always produce a scroll event.
 */
export function useMountedRange(
  getRange: (offset: number) => IndexRange,
  maxOffset: number,
): [IndexRange, (offset: number) => void] {
  const [offset, setOffset] = useState(0);
  const range = getRange(Math.min(offset, Math.max(0, maxOffset)));

  function handleScroll(nextOffset: number): void {
    const nextRange = getRange(nextOffset);
    if (nextRange.start !== range.start || nextRange.end !== range.end || offset > maxOffset) setOffset(nextOffset);
  }

  return [range, handleScroll];
}

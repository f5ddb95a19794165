import { useState } from 'react';
import { shallow } from 'zustand/shallow';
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
  const getClampedRange = (anyOffset: number): IndexRange => getRange(Math.max(0, Math.min(anyOffset, maxOffset)));

  function handleScroll(nextOffset: number): void {
    setOffset((lastOffset) =>
      shallow(getClampedRange(lastOffset), getClampedRange(nextOffset)) && lastOffset <= maxOffset
        ? lastOffset
        : nextOffset,
    );
  }

  return [getClampedRange(offset), handleScroll];
}

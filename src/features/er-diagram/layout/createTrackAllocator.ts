import type { Box } from '../Diagram';

/** The distance between parallel lines. */
export const TRACK_SPACING = 8;
const BOX_CLEARANCE = 10;

type Obstacle = Pick<Box, 'y' | 'height'>;

/** Heights, including both ends, at which a line can pass. */
interface Gap {
  top: number;
  bottom: number;
}

/** Returns the gaps from top to bottom. The last one has no end. */
function listGaps(obstacles: Obstacle[]): Gap[] {
  const boxes = [...obstacles].sort((first, second) => first.y - second.y);
  return [0, ...boxes.map((box) => box.y + box.height + BOX_CLEARANCE)]
    .map((top, index) => ({ top, bottom: (boxes[index]?.y ?? Infinity) - BOX_CLEARANCE }))
    .filter(hasRoom);
}

function hasRoom({ top, bottom }: Gap): boolean {
  return top <= bottom;
}

/** Returns the free height nearest to `preferredY`, and removes the space around it from `gaps`. */
function takeTrack(gaps: Gap[], preferredY: number): number {
  const gapIndex = gaps.findIndex(
    ({ bottom }, index) => preferredY - bottom < (gaps[index + 1]?.top ?? Infinity) - preferredY,
  );
  const gap = gaps[gapIndex];
  if (!gap) throw new Error(`gaps has no room for preferredY ${preferredY}`);
  const track = Math.min(Math.max(preferredY, gap.top), gap.bottom);
  const remainingGaps = [
    { top: gap.top, bottom: track - TRACK_SPACING },
    { top: track + TRACK_SPACING, bottom: gap.bottom },
  ];
  gaps.splice(gapIndex, 1, ...remainingGaps.filter(hasRoom));
  return track;
}

/** Returns a function that gives each bundle its own height at which it passes between `obstacles`. */
export function createTrackAllocator(obstacles: Obstacle[]): (bundleId: string, preferredY: number) => number {
  const tracksByBundle = new Map<string, number>();
  const gaps = listGaps(obstacles);
  return (bundleId, preferredY) => {
    const track = tracksByBundle.get(bundleId) ?? takeTrack(gaps, preferredY);
    tracksByBundle.set(bundleId, track);
    return track;
  };
}

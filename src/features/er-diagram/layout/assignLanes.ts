import { groupBy } from '../../../engines/sql/catalog/groupBy';
import { type ChannelSegment, TRACK_SPACING } from './routeRelationships';

/** The segments at one x position of a channel. */
type Lane = ChannelSegment[];

/** Uses as few lanes as possible without letting two bundles overlap. */
function packBundles(segments: ChannelSegment[]): Lane[] {
  const bundles = Array.from(groupBy(segments, (segment) => segment.bundleId).values(), (bundleSegments) => {
    const positions = bundleSegments.flatMap((segment) => [segment.startY, segment.endY]);
    return { segments: [...bundleSegments], top: Math.min(...positions), bottom: Math.max(...positions) };
  });
  const lanes: typeof bundles = [];
  for (const bundle of bundles.sort((first, second) => first.top - second.top)) {
    const lane = lanes.find(({ bottom }) => bottom + TRACK_SPACING < bundle.top);
    if (lane) {
      lane.segments.push(...bundle.segments);
      lane.bottom = bundle.bottom;
    } else {
      lanes.push(bundle);
    }
  }
  return lanes.map((lane) => lane.segments);
}

/** Returns the heights of the horizontal lines that connect `lane` with one side of the channel. */
function listConnectionYs(lane: Lane, side: ChannelSegment['startSide']): number[] {
  return [
    ...lane.filter((segment) => segment.startSide === side).map((segment) => segment.startY),
    ...lane.filter((segment) => segment.endSide === side).map((segment) => segment.endY),
  ];
}

/**
 * Returns the lanes of a channel from left to right. Two lines that reach opposite sides at the same height would
 * read as one if their lanes were in the wrong order, so the order avoids that wherever it can.
 */
export function assignLanes(segments: ChannelSegment[]): Lane[] {
  const remaining = packBundles(segments).map((lane) => ({
    lane,
    leftYs: listConnectionYs(lane, 'left'),
    rightYs: listConnectionYs(lane, 'right'),
  }));
  const orderedLanes: Lane[] = [];
  while (remaining.length > 0) {
    const freeIndex = remaining.findIndex(({ lane, rightYs }) =>
      remaining.every(
        (other) =>
          other.lane === lane ||
          rightYs.every((y) => other.leftYs.every((leftY) => Math.abs(y - leftY) >= TRACK_SPACING)),
      ),
    );
    orderedLanes.push(...remaining.splice(Math.max(0, freeIndex), 1).map(({ lane }) => lane));
  }
  return orderedLanes;
}

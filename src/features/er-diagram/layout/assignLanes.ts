import { groupBy } from '../../../engines/sql/catalog/groupBy';
import { TRACK_SPACING } from './createTrackAllocator';
import type { ChannelSegment } from './routeRelationships';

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
  const ys = new Set<number>();
  for (const { startSide, startY, endSide, endY } of lane) {
    if (startSide === side) ys.add(startY);
    if (endSide === side) ys.add(endY);
  }
  return [...ys];
}

/** Returns a function that lists the lanes which connect to the left side at about the height `y`. */
function indexLeftConnections(lanes: Lane[]): (y: number) => Lane[] {
  const getRowIndex = (y: number): number => Math.floor(y / TRACK_SPACING);
  const connectionsByRow = groupBy(
    lanes.flatMap((lane) => listConnectionYs(lane, 'left').map((y) => ({ lane, y }))),
    (connection) => getRowIndex(connection.y),
  );
  return (y) =>
    [-1, 0, 1]
      .flatMap((rowOffset) => connectionsByRow.get(getRowIndex(y) + rowOffset) ?? [])
      .filter((connection) => Math.abs(connection.y - y) < TRACK_SPACING)
      .map((connection) => connection.lane);
}

/**
 * Returns the lanes of a channel from left to right. Two lines that reach opposite sides at the same height would
 * read as one if their lanes were in the wrong order, so the order avoids that wherever it can.
 */
export function assignLanes(segments: ChannelSegment[]): Lane[] {
  const lanes = packBundles(segments);
  const listLeftConnectedLanes = indexLeftConnections(lanes);
  const remaining = lanes.map((lane) => ({
    lane,
    predecessors: listConnectionYs(lane, 'right')
      .flatMap(listLeftConnectedLanes)
      .filter((other) => other !== lane),
  }));
  const orderedLanes = new Set<Lane>();
  while (remaining.length > 0) {
    const freeIndex = remaining.findIndex(({ predecessors }) => predecessors.every((lane) => orderedLanes.has(lane)));
    for (const { lane } of remaining.splice(Math.max(0, freeIndex), 1)) orderedLanes.add(lane);
  }
  return [...orderedLanes];
}

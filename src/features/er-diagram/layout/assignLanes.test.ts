import { assignLanes } from './assignLanes';
import type { ChannelSegment } from './routeRelationships';

function createSegment(bundleId: string, startY: number, endY: number): ChannelSegment {
  return { channelIndex: 0, bundleId, startY, endY, startSide: 'left', endSide: 'right' };
}

function listBundleIds(segments: ChannelSegment[]): string[][] {
  return assignLanes(segments).map((lane) => lane.map((segment) => segment.bundleId));
}

test('bundles at different heights share a lane', () => {
  expect(listBundleIds([createSegment('a', 0, 100), createSegment('b', 200, 300)])).toEqual([['a', 'b']]);
});

test('a line that starts at the height where another ends turns first', () => {
  expect(listBundleIds([createSegment('a', 0, 100), createSegment('b', 100, 300)])).toEqual([['b'], ['a']]);
});

import type { Box, Relationship, RelationshipEnd } from '../Diagram';
import { getColumnCenterY } from './boxMetrics';

/** The distance between parallel lines. */
export const TRACK_SPACING = 8;
const BOX_CLEARANCE = 10;
const SHARED_COLUMN_OFFSET = 6;

/** A vertical segment. The channel with index `n` is the space to the right of the layer with that index. */
export interface ChannelSegment {
  channelIndex: number;
  /** Lines with the same parent end form a bundle, and share their path as far as possible. */
  bundleId: string;
  startY: number;
  endY: number;
  /** The sides of the channel from which the line arrives and to which it continues. */
  startSide: 'left' | 'right';
  endSide: 'left' | 'right';
}

export interface Route {
  relationship: Relationship;
  segments: ChannelSegment[];
}

function getBundleId({ entityId, columnName, cardinality }: RelationshipEnd): string {
  return `${cardinality}${entityId}${columnName}`;
}

/** Required and optional references to one column attach side by side, so that each keeps its own mark. */
function getAttachmentOffset(parent: RelationshipEnd, bundleIds: Set<string>): number {
  const isRequired = parent.cardinality === 'one';
  if (!bundleIds.has(getBundleId({ ...parent, cardinality: isRequired ? 'zeroOrOne' : 'one' }))) return 0;
  return isRequired ? SHARED_COLUMN_OFFSET : -SHARED_COLUMN_OFFSET;
}

/** Heights, including both ends, at which a line can pass. */
interface Gap {
  top: number;
  bottom: number;
}

/** Returns the gaps from top to bottom. The last one has no end. */
function listGaps(layer: Box[]): Gap[] {
  const boxes = [...layer].sort((first, second) => first.y - second.y);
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

/** Returns a function that gives each bundle its own height at which it passes between the boxes of `layer`. */
function createTrackAllocator(layer: Box[]): (bundleId: string, preferredY: number) => number {
  const tracksByBundle = new Map<string, number>();
  const gaps = listGaps(layer);
  return (bundleId, preferredY) => {
    const track = tracksByBundle.get(bundleId) ?? takeTrack(gaps, preferredY);
    tracksByBundle.set(bundleId, track);
    return track;
  };
}

/** Finds an orthogonal route for each relationship that crosses no box. */
export function routeRelationships(layers: Box[][], relationships: Relationship[]): Route[] {
  const placements = new Map(layers.flatMap((layer, layerIndex) => layer.map((box) => [box.id, { box, layerIndex }])));
  const bundleIds = new Set(relationships.map(({ parent }) => getBundleId(parent)));
  const trackAllocators = layers.map(createTrackAllocator);

  return relationships.map((relationship) => {
    const parent = placements.get(relationship.parent.entityId);
    const child = placements.get(relationship.child.entityId);
    if (!parent || !child) throw new Error(`layers lack an entity of relationship ${JSON.stringify(relationship)}`);

    const bundleId = getBundleId(relationship.parent);
    const isLeftward = child.layerIndex <= parent.layerIndex;
    const startSide = child.layerIndex < parent.layerIndex ? 'right' : 'left';
    const step = isLeftward ? -1 : 1;
    const segments: ChannelSegment[] = [];
    let y =
      getColumnCenterY(parent.box, relationship.parent.columnName) +
      getAttachmentOffset(relationship.parent, bundleIds);

    function enterLayer(layerIndex: number, endY: number): void {
      segments.push({
        channelIndex: isLeftward ? layerIndex : layerIndex - 1,
        bundleId,
        startY: y,
        endY,
        startSide,
        endSide: isLeftward ? 'left' : 'right',
      });
      y = endY;
    }

    for (let distance = 1; distance < Math.abs(child.layerIndex - parent.layerIndex); distance++) {
      const layerIndex = parent.layerIndex + distance * step;
      enterLayer(layerIndex, trackAllocators[layerIndex]?.(bundleId, y) ?? y);
    }
    enterLayer(child.layerIndex, getColumnCenterY(child.box, relationship.child.columnName));
    return { relationship, segments };
  });
}

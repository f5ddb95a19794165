import { groupBy } from '../../../engines/sql/catalog/groupBy';
import type { Box, Relationship, RelationshipEnd } from '../Diagram';
import { getBottom, getColumnCenterY } from './boxMetrics';
import { createTrackAllocator } from './createTrackAllocator';

/** A line turns twice for each layer that it passes, so a longer one runs straight below all boxes instead. */
const MAX_PASSED_LAYER_COUNT = 6;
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

/** The height at which a line leaves or enters a layer. */
interface Waypoint {
  layerIndex: number;
  y: number;
}

interface PlacedRelationship {
  relationship: Relationship;
  bundleId: string;
  start: Waypoint;
  end: Waypoint;
}

interface Route {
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

function placeRelationships(layers: Box[][], relationships: Relationship[]): PlacedRelationship[] {
  const placements = new Map(layers.flatMap((layer, layerIndex) => layer.map((box) => [box.id, { box, layerIndex }])));
  const bundleIds = new Set(relationships.map(({ parent }) => getBundleId(parent)));

  function placeEnd({ entityId, columnName }: RelationshipEnd, offset: number): Waypoint {
    const placement = placements.get(entityId);
    if (!placement) throw new Error(`layers has no box with id ${entityId}`);
    return { layerIndex: placement.layerIndex, y: getColumnCenterY(placement.box, columnName) + offset };
  }

  return relationships.map((relationship) => ({
    relationship,
    bundleId: getBundleId(relationship.parent),
    start: placeEnd(relationship.parent, getAttachmentOffset(relationship.parent, bundleIds)),
    end: placeEnd(relationship.child, 0),
  }));
}

function countPassedLayers({ start, end }: PlacedRelationship): number {
  return Math.max(0, Math.abs(end.layerIndex - start.layerIndex) - 1);
}

function getNextLayerIndex(current: Waypoint, end: Waypoint): number {
  return current.layerIndex + Math.sign(end.layerIndex - current.layerIndex);
}

function createRoute({ relationship, bundleId, start, end }: PlacedRelationship, waypoints: Waypoint[]): Route {
  const isLeftward = end.layerIndex <= start.layerIndex;
  const segments = [...waypoints, end].map(({ layerIndex, y }, index): ChannelSegment => ({
    channelIndex: isLeftward ? layerIndex : layerIndex - 1,
    bundleId,
    startY: (waypoints[index - 1] ?? start).y,
    endY: y,
    startSide: end.layerIndex < start.layerIndex ? 'right' : 'left',
    endSide: isLeftward ? 'left' : 'right',
  }));
  return { relationship, segments };
}

function routeBetweenBoxes(layers: Box[][], relationships: PlacedRelationship[]): Route[] {
  const trackAllocators = layers.map(createTrackAllocator);
  return relationships.map((placed) => {
    const waypoints: Waypoint[] = [];
    while (waypoints.length < countPassedLayers(placed)) {
      const previous = waypoints.at(-1) ?? placed.start;
      const layerIndex = getNextLayerIndex(previous, placed.end);
      waypoints.push({ layerIndex, y: trackAllocators[layerIndex]?.(placed.bundleId, previous.y) ?? previous.y });
    }
    return createRoute(placed, waypoints);
  });
}

function routeBelow(bottom: number, relationships: PlacedRelationship[]): Route[] {
  const allocateTrack = createTrackAllocator([{ y: 0, height: bottom }]);
  return relationships.map((placed) => {
    const layerIndex = getNextLayerIndex(placed.start, placed.end);
    return createRoute(placed, [{ layerIndex, y: allocateTrack(placed.bundleId, bottom) }]);
  });
}

/** Finds an orthogonal route for each relationship that crosses no box and has a bounded number of corners. */
export function routeRelationships(layers: Box[][], relationships: Relationship[]): Route[] {
  const groups = groupBy(placeRelationships(layers, relationships), (placed) =>
    countPassedLayers(placed) > MAX_PASSED_LAYER_COUNT ? 'long' : 'short',
  );
  const shortRoutes = routeBetweenBoxes(layers, groups.get('short') ?? []);
  const trackYs = shortRoutes.flatMap(({ segments }) => segments.map((segment) => segment.endY));
  return [...shortRoutes, ...routeBelow(getBottom(layers.flat(), trackYs), groups.get('long') ?? [])];
}

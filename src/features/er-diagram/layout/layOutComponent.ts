import { groupBy } from '../../../engines/sql/catalog/groupBy';
import type { Box, Diagram, DiagramModel, Line, Point } from '../Diagram';
import { arrangeLayers } from './arrangeLayers';
import { assignLanes } from './assignLanes';
import { getBottom } from './boxMetrics';
import { TRACK_SPACING } from './createTrackAllocator';
import { type ChannelSegment, routeRelationships } from './routeRelationships';

/** The straight part of a line next to a box, which holds the cardinality mark. */
const CHANNEL_MARGIN = 24;

/** Returns the point on the side of `box` that faces `corner`. */
function listAttachmentPoint(box: Box | undefined, corner: Point | undefined): Point[] {
  return box && corner ? [{ x: corner.x < box.x ? box.x : box.x + box.width, y: corner.y }] : [];
}

/** Lays out tables that are all connected by foreign keys. The boxes of a layer get one width. */
export function layOutComponent(model: DiagramModel): Diagram {
  const layers = arrangeLayers(model);
  const routes = routeRelationships(layers, model.relationships);
  const segmentsByChannel = groupBy(
    routes.flatMap((route) => route.segments),
    (segment) => segment.channelIndex,
  );
  const boxesById = new Map<string, Box>();
  const cornersBySegment = new Map<ChannelSegment, Point[]>();

  let x = 0;
  layers.forEach((layer, layerIndex) => {
    const width = Math.max(...layer.map((box) => box.width));
    for (const box of layer) boxesById.set(box.id, { ...box, x, width });
    x += width;
    assignLanes(segmentsByChannel.get(layerIndex) ?? []).forEach((lane, laneIndex) => {
      x += laneIndex === 0 ? CHANNEL_MARGIN : TRACK_SPACING;
      for (const segment of lane)
        cornersBySegment.set(segment, [
          { x, y: segment.startY },
          { x, y: segment.endY },
        ]);
    });
    x += CHANNEL_MARGIN;
  });

  const boxes = [...boxesById.values()];
  const lines = routes.map(({ relationship, segments }): Line => {
    const corners = segments.flatMap((segment) => cornersBySegment.get(segment) ?? []);
    const start = listAttachmentPoint(boxesById.get(relationship.parent.entityId), corners[0]);
    const end = listAttachmentPoint(boxesById.get(relationship.child.entityId), corners.at(-1));
    return { ...relationship, points: [...start, ...corners, ...end] };
  });
  const lineYs = lines.flatMap((line) => line.points.map(({ y }) => y));
  return { boxes, lines, width: x - CHANNEL_MARGIN, height: getBottom(boxes, lineYs) };
}

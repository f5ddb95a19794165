import { Graph, layout, type NodeLabel } from '@dagrejs/dagre';
import { groupBy } from '../../../engines/sql/catalog/groupBy';
import type { Box, DiagramModel, Entity, Relationship } from '../Diagram';
import { BOX_GAP, measureEntity } from './boxMetrics';
import { splitIntoComponents } from './splitIntoComponents';

/** Dagre recurses along paths and slows down quadratically, so a larger component is laid out in parts. */
const MAX_GRAPH_NODE_COUNT = 250;
const MAX_COMPLETE_EDGE_COUNT = 80;
const MIN_WRAP_HEIGHT = 1400;
/** The height of a wrapped diagram, relative to the side of a square with the area of its boxes. */
const WRAP_HEIGHT_FACTOR = 1.9;

/** In a large graph each table keeps only the edge to its least referenced parent, which it belongs with most. */
function selectLayoutEdges(relationships: Relationship[]): Relationship[] {
  const edges = relationships.filter(({ parent, child }) => parent.entityId !== child.entityId);
  if (edges.length <= MAX_COMPLETE_EDGE_COUNT) return edges;
  const edgesByParent = groupBy(edges, ({ parent }) => parent.entityId);
  const countSiblings = ({ parent }: Relationship): number => edgesByParent.get(parent.entityId)?.length ?? 0;
  return Array.from(groupBy(edges, ({ child }) => child.entityId).values(), (childEdges) =>
    childEdges.reduce((best, edge) => (countSiblings(edge) < countSiblings(best) ? edge : best)),
  );
}

/** Keeps the tables that `edges` connect in one part where they fit. */
function splitIntoParts(entities: Entity[], edges: Relationship[]): Entity[][] {
  if (entities.length <= MAX_GRAPH_NODE_COUNT) return [entities];
  const orderedEntities = splitIntoComponents({ entities, relationships: edges }).flatMap((group) => group.entities);
  const parts: Entity[][] = [];
  for (let offset = 0; offset < entities.length; offset += MAX_GRAPH_NODE_COUNT) {
    parts.push(orderedEntities.slice(offset, offset + MAX_GRAPH_NODE_COUNT));
  }
  return parts;
}

function runDagre(entities: Entity[], edges: Relationship[]): Box[][] {
  const graph = new Graph();
  graph.setGraph({ rankdir: 'LR', nodesep: BOX_GAP, edgesep: 0 });
  for (const entity of entities) graph.setNode(entity.id, measureEntity(entity));
  for (const { parent, child } of edges) {
    if (graph.hasNode(parent.entityId) && graph.hasNode(child.entityId))
      graph.setEdge(parent.entityId, child.entityId, {});
  }
  layout(graph);

  const boxes = entities.map((entity) => {
    const { x = 0, y = 0, width, height }: NodeLabel = graph.node(entity.id);
    return { ...entity, x: Math.round(x), y: Math.round(y - height / 2), width, height };
  });
  boxes.sort((first, second) => first.x - second.x || first.y - second.y);
  return [...groupBy(boxes, (box) => box.x).values()];
}

/** Stacks `boxes` in order, and starts another layer whenever one reaches `maxHeight`. */
function wrapLayers(boxes: Box[], maxHeight: number): Box[][] {
  const layers: Box[][] = [];
  let y = Infinity;
  for (const box of boxes) {
    if (y + box.height > maxHeight) {
      layers.push([]);
      y = 0;
    }
    layers.at(-1)?.push({ ...box, y });
    y += box.height + BOX_GAP;
  }
  return layers;
}

/**
 * Distributes a connected component over layers, which run from left to right with referenced tables first.
 * Each box gets its final `y`. Its `x` is set later, because it depends on the lines between the layers.
 */
export function arrangeLayers({ entities, relationships }: DiagramModel): Box[][] {
  if (entities.length === 1) return [entities.map((entity) => ({ ...entity, ...measureEntity(entity), x: 0, y: 0 }))];

  const edges = selectLayoutEdges(relationships);
  const parts = splitIntoParts(entities, edges).map((part) => runDagre(part, edges));
  const boxes = parts.flat(2);
  const area = boxes.reduce((sum, box) => sum + box.width * box.height, 0);
  const maxHeight = Math.max(MIN_WRAP_HEIGHT, Math.sqrt(area) * WRAP_HEIGHT_FACTOR);
  if (parts.length === 1 && boxes.every((box) => box.y + box.height <= maxHeight)) return parts.flat();
  // Dagre puts a table at the height of its parent, so this order keeps related tables in one layer.
  const orderedBoxes = parts.flatMap((layers) => layers.flat().sort((first, second) => first.y - second.y));
  return wrapLayers(orderedBoxes, maxHeight);
}

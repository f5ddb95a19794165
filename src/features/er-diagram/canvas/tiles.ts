import type { Line, Point, Rectangle } from '../Diagram';
import { doRectanglesOverlap } from './camera';

/** The side of a tile's bitmap, in screen points. */
export const TILE_BITMAP_LENGTH = 256;
/** How far the stroke and the cardinality marks of a line reach beyond its path. */
const LINE_MARGIN = 16;

/** A square of the diagram. */
export interface Tile extends Point {
  length: number;
}

/** Returns the tiles that cover `region`. Their length changes only at each factor of √2 in `scale`. */
export function listTiles(region: Rectangle, scale: number): Tile[] {
  const length = Math.round(TILE_BITMAP_LENGTH / Math.SQRT2 ** Math.round(2 * Math.log2(scale)));
  const tiles: Tile[] = [];
  for (let y = Math.floor(region.y / length) * length; y < region.y + region.height; y += length) {
    for (let x = Math.floor(region.x / length) * length; x < region.x + region.width; x += length) {
      tiles.push({ x, y, length });
    }
  }
  return tiles;
}

function getSegmentBounds(start: Point, end: Point): Rectangle {
  return {
    x: Math.min(start.x, end.x) - LINE_MARGIN,
    y: Math.min(start.y, end.y) - LINE_MARGIN,
    width: Math.abs(end.x - start.x) + 2 * LINE_MARGIN,
    height: Math.abs(end.y - start.y) + 2 * LINE_MARGIN,
  };
}

export function doesLineCrossTile({ points }: Pick<Line, 'points'>, { x, y, length }: Tile): boolean {
  const bounds = { x, y, width: length, height: length };
  return points.some((point, index) =>
    doRectanglesOverlap(getSegmentBounds(point, points[index + 1] ?? point), bounds),
  );
}

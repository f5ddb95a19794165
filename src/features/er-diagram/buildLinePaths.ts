import { type CurveFactory, line } from 'd3-shape';
import type { Cardinality, Line, Point } from './Diagram';

const CORNER_RADIUS = 7;
const MARK_HALF_HEIGHT = 5;
const MARK_LENGTH = 9;
const BAR_OFFSET = 6;
const RING_OFFSET = 13;
const RING_RADIUS = 3.25;

export const LINE_WIDTH = 1.4;

/** Returns the point where the rounding of `corner` meets the segment to `neighbor`. */
function getTangentPoint(corner: Point, neighbor: Point): Point {
  const length = Math.hypot(neighbor.x - corner.x, neighbor.y - corner.y);
  const fraction = Math.min(0.5, CORNER_RADIUS / length);
  return { x: corner.x + (neighbor.x - corner.x) * fraction, y: corner.y + (neighbor.y - corner.y) * fraction };
}

const curveRoundedCorners: CurveFactory = (context) => {
  const points: Point[] = [];
  return {
    areaStart() {},
    areaEnd() {},
    lineStart() {},
    point(x, y) {
      points.push({ x, y });
    },
    lineEnd() {
      points.forEach((point, index) => {
        const previous = points[index - 1];
        const next = points[index + 1];
        if (!previous) return context.moveTo(point.x, point.y);
        if (!next) return context.lineTo(point.x, point.y);
        const entry = getTangentPoint(point, previous);
        const exit = getTangentPoint(point, next);
        context.lineTo(entry.x, entry.y);
        context.quadraticCurveTo(point.x, point.y, exit.x, exit.y);
      });
    },
  };
};

const drawRoute = line<Point>(
  (point) => point.x,
  (point) => point.y,
).curve(curveRoundedCorners);

interface Mark extends Point {
  cardinality: Cardinality;
  /** 1 when the line leaves the box to the right, and -1 to the left. */
  direction: number;
}

function listMarks({ points, parent, child }: Line): Mark[] {
  const ends = [
    { cardinality: parent.cardinality, point: points[0], neighbor: points[1] },
    { cardinality: child.cardinality, point: points.at(-1), neighbor: points.at(-2) },
  ];
  return ends.flatMap(({ cardinality, point, neighbor }) =>
    point && neighbor ? { ...point, cardinality, direction: Math.sign(neighbor.x - point.x) } : [],
  );
}

/** A crow's foot for many, and a bar for at most one. */
function drawMaximum({ x, y, direction, cardinality }: Mark): string {
  return cardinality === 'many'
    ? `M${x},${y - MARK_HALF_HEIGHT}L${x + direction * MARK_LENGTH},${y}L${x},${y + MARK_HALF_HEIGHT}`
    : `M${x + direction * BAR_OFFSET},${y - MARK_HALF_HEIGHT}v${2 * MARK_HALF_HEIGHT}`;
}

function drawRing({ x, y, direction }: Mark): string {
  const arc = `a${RING_RADIUS},${RING_RADIUS} 0 1 0`;
  return `M${x + direction * RING_OFFSET},${y - RING_RADIUS}${arc} 0,${2 * RING_RADIUS}${arc} 0,${-2 * RING_RADIUS}`;
}

/** Returns SVG path data for all `lines` in crow's foot notation. `rings` is drawn last, filled with the background. */
export function buildLinePaths(lines: Line[]): { strokes: string; rings: string } {
  const marks = lines.flatMap(listMarks);
  return {
    strokes: [...lines.map(({ points }) => drawRoute(points)), ...marks.map(drawMaximum)].join(''),
    rings: marks
      .filter((mark) => mark.cardinality === 'zeroOrOne')
      .map(drawRing)
      .join(''),
  };
}

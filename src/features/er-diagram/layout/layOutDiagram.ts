import type { Diagram, DiagramModel, Point } from '../Diagram';
import { BOX_GAP } from './boxMetrics';
import { layOutComponent } from './layOutComponent';
import { splitIntoComponents } from './splitIntoComponents';

const DIAGRAM_MARGIN = 16;

/** Lays out each connected component on its own, then packs the components in rows. */
export function layOutDiagram(model: DiagramModel): Diagram {
  const components = splitIntoComponents(model).map(layOutComponent);
  const area = components.reduce((sum, { width, height }) => sum + (width + BOX_GAP) * (height + BOX_GAP), 0);
  const rowWidth = components.reduce((max, { width }) => Math.max(max, width), Math.sqrt(area));
  const diagram: Diagram = { boxes: [], lines: [], width: 0, height: 0 };
  let x = 0;
  let y = 0;

  function movePoint<Item extends Point>(item: Item): Item {
    return { ...item, x: item.x + x + DIAGRAM_MARGIN, y: item.y + y + DIAGRAM_MARGIN };
  }

  for (const { boxes, lines, width, height } of components) {
    if (x + width > rowWidth) {
      x = 0;
      y = diagram.height + BOX_GAP;
    }
    diagram.boxes.push(...boxes.map(movePoint));
    diagram.lines.push(...lines.map((line) => ({ ...line, points: line.points.map(movePoint) })));
    diagram.width = Math.max(diagram.width, x + width);
    diagram.height = Math.max(diagram.height, y + height);
    x += width + BOX_GAP;
  }
  return { ...diagram, width: diagram.width + 2 * DIAGRAM_MARGIN, height: diagram.height + 2 * DIAGRAM_MARGIN };
}

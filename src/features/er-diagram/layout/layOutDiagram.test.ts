import { createSqliteCatalog } from '../../../../test/setup/schema/createSqliteCatalog';
import { generateSchemaSql } from '../../../../test/setup/schema/generateSchemaSql';
import { buildDiagramModel } from '../buildDiagramModel';
import { doRectanglesOverlap } from '../canvas/camera';
import type { Diagram, DiagramModel, Line, Point, Rectangle, RelationshipEnd } from '../Diagram';
import { BOX } from './boxMetrics';
import { layOutDiagram } from './layOutDiagram';

const SCHEMAS = {
  'a small schema': generateSchemaSql(12, 20),
  'a large schema': generateSchemaSql(213, 472),
  'a schema that is laid out in parts': generateSchemaSql(400, 800),
  'mostly unrelated tables': generateSchemaSql(30, 4),
  'a cycle and a self-reference': [
    'CREATE TABLE staff (id integer PRIMARY KEY, manager_id REFERENCES staff, store_id NOT NULL REFERENCES stores)',
    'CREATE TABLE stores (id integer PRIMARY KEY, region_id REFERENCES "__proto__")',
    'CREATE TABLE "__proto__" (id integer PRIMARY KEY, head_id NOT NULL REFERENCES staff)',
  ],
};

function listSegmentBounds({ points }: Line): Rectangle[] {
  return points.slice(1).map((end, index) => {
    const start = points[index]!;
    return {
      x: Math.min(start.x, end.x),
      y: Math.min(start.y, end.y),
      width: Math.abs(end.x - start.x),
      height: Math.abs(end.y - start.y),
    };
  });
}

describe.each(Object.entries(SCHEMAS))('with %s', (_name, statements) => {
  let diagram: Diagram;
  beforeAll(async () => {
    diagram = layOutDiagram(buildDiagramModel(await createSqliteCatalog(...statements)));
  });

  function findAttachedColumnName({ entityId }: RelationshipEnd, point: Point): string | undefined {
    const box = diagram.boxes.find(({ id, x, width }) => id === entityId && [x, x + width].includes(point.x));
    return box?.columns[Math.floor((point.y - box.y - BOX.headerHeight) / BOX.rowHeight)]?.name;
  }

  test('each table has a box and each foreign key a line', () => {
    expect(diagram.boxes).toHaveLength(statements.length);
    expect(diagram.lines).toHaveLength(statements.join().match(/REFERENCES/g)!.length);
  });

  test('no boxes overlap', () => {
    const { boxes } = diagram;

    expect(boxes.filter((box) => boxes.some((other) => other !== box && doRectanglesOverlap(box, other)))).toEqual([]);
  });

  test('no line crosses a box', () => {
    const segments = diagram.lines.flatMap(listSegmentBounds);

    expect(segments.filter((segment) => diagram.boxes.some((box) => doRectanglesOverlap(segment, box)))).toEqual([]);
  });

  test('each line has only horizontal and vertical segments', () => {
    const segments = diagram.lines.flatMap(listSegmentBounds);

    expect(segments.filter(({ width, height }) => width > 0 && height > 0)).toEqual([]);
  });

  test('no line has more than 16 points', () => {
    expect(diagram.lines.filter(({ points }) => points.length > 16)).toEqual([]);
  });

  test('each line runs from the referenced column to the referencing column', () => {
    const attachedNames = diagram.lines.map(({ parent, child, points }) => [
      findAttachedColumnName(parent, points[0]!),
      findAttachedColumnName(child, points.at(-1)!),
    ]);

    expect(attachedNames).toEqual(diagram.lines.map(({ parent, child }) => [parent.columnName, child.columnName]));
  });

  test('the size of the diagram contains everything', () => {
    const outliers = [...diagram.boxes, ...diagram.lines.flatMap(listSegmentBounds)].filter(
      ({ x, y, width, height }) => x < 0 || y < 0 || x + width > diagram.width || y + height > diagram.height,
    );

    expect(outliers).toEqual([]);
  });
});

test('a chain of 3,000 tables does not overflow the stack', () => {
  const ids = Array.from({ length: 3000 }, (_, index) => `table_${index}`);
  const createEnd = (entityId: string): RelationshipEnd => ({ entityId, columnName: 'id', cardinality: 'one' });
  const model: DiagramModel = {
    entities: ids.map((id) => ({
      id,
      title: id,
      table: { schemaName: 'main', name: id },
      columns: [],
      hiddenColumnCount: 0,
    })),
    relationships: ids.slice(1).map((id, index) => ({ parent: createEnd(ids[index]!), child: createEnd(id) })),
  };

  expect(layOutDiagram(model).boxes).toHaveLength(3000);
});

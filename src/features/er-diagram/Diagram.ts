import type { TableName } from '../../engines/sql/catalog/Catalog';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Rectangle = Point & Size;

export interface EntityColumn {
  name: string;
  typeName: string;
  key: 'primary' | 'foreign' | null;
}

export interface Entity {
  id: string;
  table: TableName;
  /** Includes the schema for a table outside the diagram's schema. */
  title: string;
  columns: EntityColumn[];
  hiddenColumnCount: number;
}

export type Cardinality = 'one' | 'zeroOrOne' | 'many';

export interface RelationshipEnd {
  entityId: string;
  /** The column that the line attaches to: the first one of a composite key. */
  columnName: string;
  cardinality: Cardinality;
}

export interface Relationship {
  parent: RelationshipEnd;
  child: RelationshipEnd;
}

/** What a diagram shows, without positions. */
export interface DiagramModel {
  entities: Entity[];
  relationships: Relationship[];
}

export type Box = Entity & Rectangle;

export interface Line extends Relationship {
  /** The corners of an orthogonal path from the parent to the child. */
  points: Point[];
}

export interface Diagram extends Size {
  boxes: Box[];
  lines: Line[];
}

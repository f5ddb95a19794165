import { findFields } from '../../../engines/mongodb/json/BsonType';
import type { JsonObject, JsonPath, JsonValue } from '../../../engines/mongodb/json/JsonValue';

const FIRST_CHILD_COUNT = 20;
const FURTHER_CHILD_COUNT = 100;

/** The number of children that each open object or array shows, by the key of its path. */
export type Expansion = Readonly<Record<string, number>>;

export interface Field {
  path: JsonPath;
  value: JsonValue;
}

interface Line {
  key: string;
  depth: number;
}

interface ValueLine extends Line, Field {
  kind: 'value';
  /** Undefined unless the value is an object or an array. */
  childCount: number | undefined;
  isExpanded: boolean;
}

/** Stands for the children that an object or an array does not show yet. */
interface MoreLine extends Line {
  kind: 'more';
  parentKey: string;
  shownCount: number;
  hiddenCount: number;
}

export type FieldLine = ValueLine | MoreLine;

type Container = JsonObject | JsonValue[];

function countChildren(container: Container): number {
  return Array.isArray(container) ? container.length : container.size;
}

function listChildLines(container: Container, path: JsonPath, shownCount: number, expansion: Expansion): FieldLine[] {
  const lines: FieldLine[][] = [];
  for (const [name, value] of container.entries()) {
    if (lines.length === shownCount) break;
    lines.push(listValueLines({ path: [...path, name], value }, expansion));
  }
  const parentKey = JSON.stringify(path);
  const hiddenCount = countChildren(container) - shownCount;
  if (hiddenCount > 0) {
    lines.push([{ kind: 'more', key: `${parentKey}/more`, depth: path.length, parentKey, shownCount, hiddenCount }]);
  }
  return lines.flat();
}

function listValueLines({ path, value }: Field, expansion: Expansion): FieldLine[] {
  const key = JSON.stringify(path);
  const container = Array.isArray(value) ? value : findFields(value);
  const shownCount = expansion[key] ?? 0;
  const isExpanded = container !== undefined && shownCount > 0;
  const childCount = container && countChildren(container);
  const line: ValueLine = { kind: 'value', key, depth: path.length - 1, path, value, childCount, isExpanded };
  return isExpanded ? [line, ...listChildLines(container, path, shownCount, expansion)] : [line];
}

/** Flattens the visible part of a document. Its cost does not depend on the size of what is hidden. */
export function listFieldLines(document: JsonObject, expansion: Expansion, initialFieldCount: number): FieldLine[] {
  return listChildLines(document, [], expansion[JSON.stringify([])] ?? initialFieldCount, expansion);
}

export function isExpandable(line: FieldLine): boolean {
  return line.kind === 'more' || Boolean(line.childCount);
}

export function toggleLine(expansion: Expansion, line: FieldLine): Expansion {
  if (line.kind === 'more') return { ...expansion, [line.parentKey]: line.shownCount + FURTHER_CHILD_COUNT };
  return { ...expansion, [line.key]: line.isExpanded ? 0 : FIRST_CHILD_COUNT };
}

import { type BsonType, findFields, getBsonType } from '../json/BsonType';
import { formatFieldPath, isQueryablePath } from '../json/fieldNames';
import type { JsonObject } from '../json/JsonValue';

export interface FieldSummary {
  /** In dot notation, which passes through arrays of documents. */
  path: string;
  isQueryable: boolean;
  /** The number of documents that have the field. */
  documentCount: number;
  /** The most frequent first. Each fraction is a share of the field's values. */
  types: { type: BsonType; fraction: number }[];
}

interface FieldTally {
  documentIndexes: Set<number>;
  valueCountsByType: Map<BsonType, number>;
  children: FieldTallies;
}

type FieldTallies = Map<string, FieldTally>;

function tallyFields(tallies: FieldTallies, fields: JsonObject, documentIndex: number): void {
  for (const [name, value] of fields) {
    const tally: FieldTally = tallies.get(name) ?? {
      documentIndexes: new Set(),
      valueCountsByType: new Map(),
      children: new Map(),
    };
    const type = getBsonType(value);
    tallies.set(name, tally);
    tally.documentIndexes.add(documentIndex);
    tally.valueCountsByType.set(type, (tally.valueCountsByType.get(type) ?? 0) + 1);
    for (const element of Array.isArray(value) ? value : [value]) {
      const childFields = findFields(element);
      if (childFields) tallyFields(tally.children, childFields, documentIndex);
    }
  }
}

function listSummaries(tallies: FieldTallies, parentPath: string[]): FieldSummary[] {
  return Array.from(tallies)
    .sort(([, first], [, second]) => second.documentIndexes.size - first.documentIndexes.size)
    .flatMap(([name, { documentIndexes, valueCountsByType, children }]) => {
      const path = [...parentPath, name];
      const valueCount = Array.from(valueCountsByType.values()).reduce((sum, count) => sum + count, 0);
      const types = Array.from(valueCountsByType, ([type, count]) => ({ type, fraction: count / valueCount }));
      const summary = {
        path: formatFieldPath(path),
        isQueryable: isQueryablePath(path),
        documentCount: documentIndexes.size,
        types: types.sort((first, second) => second.fraction - first.fraction),
      };
      return [summary, ...listSummaries(children, path)];
    });
}

/** Lists the most frequent fields first, each followed by the fields inside it. */
export function summarizeFields(documents: readonly JsonObject[]): FieldSummary[] {
  const tallies: FieldTallies = new Map();
  documents.forEach((document, index) => tallyFields(tallies, document, index));
  return listSummaries(tallies, []);
}

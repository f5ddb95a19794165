import { findFields } from '../json/BsonType';
import { formatReadableJson } from '../json/formatReadableJson';
import type { JsonObject, JsonValue } from '../json/JsonValue';

/** Compares type, value and field order. Undefined is a missing field. */
export function areValuesIdentical(first: JsonValue | undefined, second: JsonValue | undefined): boolean {
  if (first === undefined || second === undefined) return first === second;
  return formatReadableJson(first) === formatReadableJson(second);
}

function listAllNames(first: JsonObject, second: JsonObject): string[] {
  return Array.from(new Set([...first.keys(), ...second.keys()]));
}

/** Lists the fields that were added, removed or changed. An array counts as one value. */
export function listChangedPaths(before: JsonObject, after: JsonObject): string[][] {
  return listAllNames(before, after).flatMap((name) => {
    const beforeFields = findFields(before.get(name));
    const afterFields = findFields(after.get(name));
    if (beforeFields && afterFields) return listChangedPaths(beforeFields, afterFields).map((path) => [name, ...path]);
    return areValuesIdentical(before.get(name), after.get(name)) ? [] : [[name]];
  });
}

function mergeValue(original?: JsonValue, edited?: JsonValue, current?: JsonValue): JsonValue | undefined {
  if (areValuesIdentical(original, edited)) return current;
  const editedFields = findFields(edited);
  const currentFields = findFields(current);
  if (!editedFields || !currentFields) return edited;
  return mergeChanges(findFields(original) ?? new Map(), editedFields, currentFields);
}

/** Applies to `current` the changes that lead from `original` to `edited`. Its other fields stay as they are. */
export function mergeChanges(original: JsonObject, edited: JsonObject, current: JsonObject): JsonObject {
  const names = areValuesIdentical(original, current) ? Array.from(edited.keys()) : listAllNames(current, edited);
  const merged: JsonObject = new Map();
  for (const name of names) {
    const value = mergeValue(original.get(name), edited.get(name), current.get(name));
    if (value !== undefined) merged.set(name, value);
  }
  return merged;
}

import { findFields, getBsonType, NUMBER_TYPES } from '../json/BsonType';
import type { JsonInput } from '../json/formatExactJson';
import type { JsonObject, JsonValue } from '../json/JsonValue';

/** In the order of `NUMBER_TYPES`. */
const SERVER_NUMBER_TYPES = ['int', 'long', 'double', 'decimal'];

/** Each level nests the expression four levels deeper, and the driver accepts 128. */
const MAX_TYPE_DEPTH = 24;

/** Replaces each object or array with an array, and each other value with its index in `NUMBER_TYPES`. */
function getTypeTree(value: JsonValue, maxDepth: number): JsonInput {
  const container = Array.isArray(value) ? value : findFields(value);
  if (!container || maxDepth === 0) return NUMBER_TYPES.indexOf(getBsonType(value));
  return Array.from(container.values(), (child) => getTypeTree(child, maxDepth - 1));
}

/** Returns an expression that computes `getTypeTree` on the server. */
function buildTypeTreeExpression(variable: string, maxDepth: number): JsonInput {
  const typeIndex = { $indexOfArray: [SERVER_NUMBER_TYPES, { $type: variable }] };
  if (maxDepth === 0) return typeIndex;
  const isContainer = { $in: [{ $type: variable }, ['array', 'object']] };
  const fieldValues = { $map: { input: { $objectToArray: variable }, in: '$$this.v' } };
  const children = { $cond: [{ $isArray: variable }, variable, fieldValues] };
  const childTrees = { $map: { input: children, in: buildTypeTreeExpression('$$this', maxDepth - 1) } };
  return { $cond: [isContainer, childTrees, typeIndex] };
}

/**
 * Returns an expression that is true while the stored document is `document`. The server considers 1, 1.0 and the
 * Int64 1 equal, so the types of the numbers are compared separately.
 */
export function buildVersionCheck(document: JsonObject): JsonInput {
  return {
    $and: [
      { $eq: ['$$ROOT', { $literal: document }] },
      { $eq: [buildTypeTreeExpression('$$ROOT', MAX_TYPE_DEPTH), { $literal: getTypeTree(document, MAX_TYPE_DEPTH) }] },
    ],
  };
}

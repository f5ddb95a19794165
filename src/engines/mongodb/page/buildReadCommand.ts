import type { Filter, SortSpec } from '../../sql/page/Filter';
import type { Collection } from '../catalog/listCollections';
import type { JsonInput } from '../json/formatExactJson';
import type { JsonObject } from '../json/JsonValue';
import { parseJsonValue } from '../json/parseJsonObject';
import { buildQueryFilter } from './buildQueryFilter';

export interface DocumentSelection {
  filter: Filter;
  /** A query document as typed, or empty. */
  jsonFilter: string;
  sort: SortSpec | null;
}

export interface DocumentCursor {
  /** The number of documents before the page. */
  offset: number;
  /** The `_id` before the page as Extended JSON, when documents are in `_id` order. */
  afterId?: string;
}

interface DocumentRange extends DocumentCursor {
  limit: number;
}

export function isOrderedById(collection: Collection, sort: SortSpec | null): boolean {
  return collection.hasUniqueId && (sort === null || sort.columnName === '_id');
}

/** Ends with `uniquePath`, so that documents with equal sort values keep one order across pages. */
function buildSort(sort: SortSpec | null, uniquePath: string, pathPrefix = ''): JsonInput {
  const paths = sort ? [pathPrefix + sort.columnName, uniquePath] : [uniquePath];
  return new Map(paths.map((path) => [path, sort?.direction === 'desc' ? -1 : 1]));
}

/** A plain `$gt` only matches ids of the same type. In an expression it follows the sort order across types. */
function addKeysetCondition(filter: JsonObject, sort: SortSpec | null, afterId: string): JsonInput {
  const operator = sort?.direction === 'desc' ? '$lt' : '$gt';
  return { $and: [filter, { $expr: { [operator]: ['$_id', { $literal: parseJsonValue(afterId) }] } }] };
}

/** Without a unique `_id`, only the whole document orders equal sort values. */
function buildSortedPipeline(filter: JsonObject, sort: SortSpec | null, range?: DocumentRange): JsonInput {
  return [
    { $match: filter },
    { $replaceWith: { document: '$$ROOT' } },
    { $sort: buildSort(sort, 'document', 'document.') },
    ...(range ? [{ $skip: range.offset }, { $limit: range.limit }] : []),
    { $replaceWith: '$document' },
  ];
}

/** Returns the command that reads `range` of the selected documents, or all of them. */
export function buildReadCommand(
  collection: Collection,
  { filter, jsonFilter, sort }: DocumentSelection,
  range?: DocumentRange,
): JsonInput {
  const query = buildQueryFilter(filter, jsonFilter);
  // A batch with room to spare ends the cursor, so no `getMore` follows.
  const batchSize = range && range.limit + 1;
  if (!collection.hasUniqueId && (sort !== null || collection.kind === 'view')) {
    const pipeline = buildSortedPipeline(query, sort, range);
    return { aggregate: collection.name, pipeline, allowDiskUse: true, cursor: { batchSize } };
  }
  const afterId = range?.afterId;
  return {
    find: collection.name,
    filter: afterId === undefined ? query : addKeysetCondition(query, sort, afterId),
    sort: collection.hasUniqueId ? buildSort(sort, '_id') : undefined,
    skip: afterId === undefined ? range?.offset : undefined,
    limit: range?.limit,
    batchSize,
  };
}

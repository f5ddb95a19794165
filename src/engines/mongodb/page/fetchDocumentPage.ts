import { AppError } from '../../../errors/AppError';
import { type Page, PAGE_BYTE_LIMIT } from '../../sql/page/fetchPage';
import type { Collection } from '../catalog/listCollections';
import { formatExactJson } from '../json/formatExactJson';
import type { JsonObject } from '../json/JsonValue';
import { type MongodbDatabase, runCommand } from '../MongodbExecutor';
import { buildReadCommand, type DocumentCursor, type DocumentSelection, isOrderedById } from './buildReadCommand';

export const FIRST_DOCUMENT_CURSOR: DocumentCursor = { offset: 0 };

export type DocumentPage = Page<JsonObject, DocumentCursor>;

export interface DocumentPageRequest extends DocumentSelection {
  cursor: DocumentCursor;
  pageSize: number;
}

export async function fetchDocumentPage(
  database: MongodbDatabase,
  collection: Collection,
  { cursor, pageSize, ...selection }: DocumentPageRequest,
): Promise<DocumentPage> {
  const startedAt = performance.now();
  // One document past the page shows whether another page follows.
  const command = buildReadCommand(collection, selection, { ...cursor, limit: pageSize + 1 });
  const { documents, isTruncated } = await runCommand(database, command, { byteLimit: PAGE_BYTE_LIMIT });
  if (isTruncated && documents.length === 0) {
    throw new AppError('rowTooLarge', `a document of ${collection.name} exceeds ${PAGE_BYTE_LIMIT} bytes as JSON`);
  }

  const rows = documents.slice(0, pageSize);
  const lastId = isOrderedById(collection, selection.sort) ? rows.at(-1)?.get('_id') : undefined;
  const afterId = lastId === undefined ? undefined : formatExactJson(lastId);
  const hasNextPage = isTruncated || documents.length > pageSize;
  return {
    rows,
    offset: cursor.offset,
    nextCursor: hasNextPage ? { offset: cursor.offset + rows.length, afterId } : null,
    durationMs: performance.now() - startedAt,
  };
}

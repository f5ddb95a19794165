import { findFields, findNumber } from '../json/BsonType';
import { findString, findValue, type JsonObject, type JsonValue } from '../json/JsonValue';
import { type MongodbDatabase, runCommand } from '../MongodbExecutor';
import type { Collection } from './listCollections';

export interface CollectionIndex {
  name: string;
  /** Such as `status`, `created_at DESC` or `location 2dsphere`. */
  keys: string[];
  isUnique: boolean;
  isSparse: boolean;
  isHidden: boolean;
  expireAfterSeconds: number | undefined;
  partialFilter: JsonValue | undefined;
}

function listKeys(entry: JsonObject): string[] {
  return Array.from(findFields(entry.get('key')) ?? []).flatMap(([path, kind]) => {
    // A text index has the internal keys `_fts` and `_ftsx`, and lists its fields under `weights`.
    if (path === '_fts') return Array.from(findFields(entry.get('weights')) ?? [], ([name]) => `${name} text`);
    if (path === '_ftsx') return [];
    if (typeof kind === 'string') return `${path} ${kind}`;
    return (findNumber(kind) ?? 1) < 0 ? `${path} DESC` : path;
  });
}

/** Older clients stored these flags as numbers. */
function isFlagSet(entry: JsonObject, name: string): boolean {
  return entry.get(name) === true || Boolean(findNumber(entry, name));
}

export async function listIndexes(database: MongodbDatabase, collection: Collection): Promise<CollectionIndex[]> {
  if (collection.kind === 'view') return [];
  const { documents } = await runCommand(database, { listIndexes: collection.name });
  return documents.map((entry) => {
    const name = findString(entry, 'name') ?? '';
    return {
      name,
      keys: listKeys(entry),
      isUnique: name === '_id_' || isFlagSet(entry, 'unique'),
      isSparse: isFlagSet(entry, 'sparse'),
      isHidden: isFlagSet(entry, 'hidden'),
      expireAfterSeconds: findNumber(entry, 'expireAfterSeconds'),
      partialFilter: findValue(entry, 'partialFilterExpression'),
    };
  });
}

import { findString } from '../json/JsonValue';
import { type MongodbDatabase, runCommand } from '../MongodbExecutor';

export interface Collection {
  name: string;
  kind: 'collection' | 'view' | 'timeseries';
  /** Every document has an `_id`, and no two have the same. */
  hasUniqueId: boolean;
}

export function isSystemCollection({ name }: Collection): boolean {
  return name.startsWith('system.');
}

function describeCollection(databaseName: string, name: string, type: string | undefined): Collection {
  if (type === 'view' || type === 'timeseries') return { name, kind: type, hasUniqueId: false };
  const isServerLog = name === 'system.profile' || (databaseName === 'local' && name.startsWith('oplog.'));
  return { name, kind: 'collection', hasUniqueId: !isServerLog };
}

/** Sorted by name. An account without the `listCollections` privilege gets the collections that it may use. */
export async function listCollections(database: MongodbDatabase): Promise<Collection[]> {
  const { documents } = await runCommand(database, { listCollections: 1, nameOnly: true, authorizedCollections: true });
  return documents
    .map((entry) => describeCollection(database.name, findString(entry, 'name') ?? '', findString(entry, 'type')))
    .sort((first, second) => first.name.localeCompare(second.name));
}

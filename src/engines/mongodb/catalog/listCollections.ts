import { findString, listElements } from '../json/JsonValue';
import { ADMIN_DATABASE_NAME, type MongodbDatabase, runCommand } from '../MongodbExecutor';

export interface Collection {
  name: string;
  kind: 'collection' | 'view' | 'timeseries';
  /** Every document has an `_id`, and no two have the same. */
  hasUniqueId: boolean;
}

export function isSystemCollection({ name }: Collection): boolean {
  return name.startsWith('system.');
}

function createCollection(databaseName: string, name: string, type: string | undefined): Collection {
  if (type === 'view' || type === 'timeseries') return { name, kind: type, hasUniqueId: false };
  const isServerLog = name === 'system.profile' || (databaseName === 'local' && name.startsWith('oplog.'));
  return { name, kind: 'collection', hasUniqueId: !isServerLog };
}

/** Sorted by name. An account without the `listCollections` privilege gets the collections that it may use. */
export async function listCollections(database: MongodbDatabase): Promise<Collection[]> {
  const { documents } = await runCommand(database, { listCollections: 1, nameOnly: true, authorizedCollections: true });
  return documents
    .map((entry) => createCollection(database.name, findString(entry, 'name') ?? '', findString(entry, 'type')))
    .sort((first, second) => first.name.localeCompare(second.name));
}

/** An account without the `listDatabases` privilege gets the databases that it may use. */
export async function listDatabaseNames(server: Omit<MongodbDatabase, 'name'>): Promise<string[]> {
  const { documents } = await runCommand(
    { ...server, name: ADMIN_DATABASE_NAME },
    { listDatabases: 1, nameOnly: true },
  );
  return listElements(documents[0], 'databases').flatMap((entry) => findString(entry, 'name') ?? []);
}

import type { MongodbDatabase } from '../../engines/mongodb/MongodbExecutor';
import type { DatabaseSession } from '../../sessions/DatabaseSession';

export interface MongodbScope {
  session: DatabaseSession;
  /** Empty until the user selects a database. */
  databaseName: string;
}

/** The start of the key of every query in the scope's database. */
export function getScopeKey({ session, databaseName }: MongodbScope): unknown[] {
  return ['mongodb', session.id, databaseName];
}

export function getBrowseDatabase({ session, databaseName }: MongodbScope, signal?: AbortSignal): MongodbDatabase {
  return { executor: session.browse, name: databaseName, signal };
}

import type { SqlDialect } from '../../engines/sql/SqlDialect';
import type { SqlExecutor } from '../../engines/sql/SqlExecutor';
import type { DatabaseSession } from '../../sessions/DatabaseSession';

/** The database that a session has open. */
export interface DatabaseScope {
  session: DatabaseSession;
  databaseName: string;
  dialect: SqlDialect;
}

export function getQueryKey({ session, databaseName }: DatabaseScope, kind: 'catalog' | 'rows' | 'count'): unknown[] {
  return [kind, session.id, databaseName];
}

/** Returns the browse connection with `signal` applied, so that a query which nothing observes stops on the server. */
export function createBrowseExecutor({ session }: DatabaseScope, signal: AbortSignal): SqlExecutor {
  return { query: (statements, options) => session.browse.query(statements, { ...options, signal }) };
}

import { getSqliteFileName } from '../connections/sqlite/sqlitePaths';
import { useSessionState, useWorkspace } from './WorkspaceContext';

/** Returns the name of the open database: the file's base name for SQLite, and `db0` for Redis. */
export function useDatabaseTitle(): string {
  const { profile } = useWorkspace();
  const { database } = useSessionState();
  if (profile.engine === 'sqlite') {
    return getSqliteFileName(profile.sqlitePath ?? '').replace(/\.(db|sqlite)3?$/i, '') || profile.name;
  }
  if (profile.engine === 'redis') return `db${database || 0}`;
  return database || profile.host;
}

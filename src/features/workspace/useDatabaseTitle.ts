import { useSessionState, useWorkspace } from './WorkspaceContext';

/** Returns the name of the open database: its file for SQLite, and `db0` for the numbered databases of Redis. */
export function useDatabaseTitle(): string {
  const { profile } = useWorkspace();
  const { database } = useSessionState();
  if (profile.engine === 'sqlite') return profile.sqlitePath?.split('/').at(-1) ?? profile.name;
  if (profile.engine === 'redis') return `db${database || 0}`;
  return database || profile.host;
}

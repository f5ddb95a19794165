import type { DatabaseProfile, ServerProfile, SqliteProfile } from '../storage/Profile';
import { Authenticator } from './Authenticator';
import { connectToSqlite } from './connectToSqlite';
import type { ConnectAttempt, OpenConnection } from './ManagedConnection';
import { openTunnel } from './openTunnel';
import type { SessionContext } from './SessionContext';
import type { SshConnectionPool } from './SshConnectionPool';
import type { SshLease } from './SshLease';

/** Opens the connections of one session, and holds its credentials and its tunnel between them. */
export interface DatabaseConnector {
  /** False where each command names its database, so that switching needs no new connection. */
  isBoundToDatabase: boolean;
  connect(database: string, attempt: ConnectAttempt): Promise<OpenConnection>;
  checkTunnel?(): Promise<void>;
  releaseTunnel?(): Promise<void>;
}

function createSqliteConnector(context: SessionContext, profile: SqliteProfile): DatabaseConnector {
  return { isBoundToDatabase: false, connect: () => connectToSqlite(context, profile) };
}

function createServerConnector(
  context: SessionContext,
  pool: SshConnectionPool,
  profile: ServerProfile,
): DatabaseConnector {
  const authenticator = new Authenticator(context, profile);
  const isBoundToDatabase = profile.engine !== 'mongodb';
  let lease: SshLease | null = null;

  return {
    isBoundToDatabase,
    async connect(database, attempt) {
      lease ??= pool.acquireTunnel(profile);
      const tunnel = lease && (await openTunnel(lease));
      const target = { profile: isBoundToDatabase ? { ...profile, database } : profile, tunnel };
      return authenticator.logIn(target, attempt);
    },
    checkTunnel: async () => lease?.checkConnection(),
    releaseTunnel: async () => lease?.release(),
  };
}

export function createDatabaseConnector(
  context: SessionContext,
  pool: SshConnectionPool,
  profile: DatabaseProfile,
): DatabaseConnector {
  return profile.engine === 'sqlite'
    ? createSqliteConnector(context, profile)
    : createServerConnector(context, pool, profile);
}

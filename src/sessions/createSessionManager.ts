import { type DatabaseDriver, DriverError } from '../../modules/database-driver/src';
import type { Lifecycle, Unsubscribe } from '../services/Services';
import type { DatabaseProfile } from '../storage/Profile';
import { createDatabaseConnector } from './createDatabaseConnector';
import { DatabaseSession } from './DatabaseSession';
import { isProfileReadOnly } from './isProfileReadOnly';
import type { SessionContext } from './SessionContext';
import { ShellManager } from './shells/ShellManager';
import { SshConnectionPool } from './SshConnectionPool';
import { type ProfileTest, testProfile, type TestStep } from './testProfile';

export interface SessionManager {
  readonly driver: DatabaseDriver;
  readonly shells: ShellManager;
  /** Starts connecting and returns at once. Requests wait for the connection. The caller closes the session. */
  openDatabase(profile: DatabaseProfile): DatabaseSession;
  testProfile(test: ProfileTest): Promise<TestStep[]>;
  /** Checks and restores connections when the app returns from the background or the network changes. */
  watchLifecycle(lifecycle: Lifecycle): Unsubscribe;
}

export function createSessionManager(context: SessionContext): SessionManager {
  const { driver, stores } = context;
  const sshPool = new SshConnectionPool(context);
  const shells = new ShellManager(context, sshPool);
  const networkSessions = new Set<DatabaseSession>();
  let sessionCount = 0;

  function openDatabase(profile: DatabaseProfile): DatabaseSession {
    sessionCount += 1;
    const session: DatabaseSession = new DatabaseSession({
      id: `${profile.id}#${sessionCount}`,
      profile,
      isReadOnly: isProfileReadOnly(profile, stores.profiles.getState()),
      driver,
      connector: createDatabaseConnector(context, sshPool, profile),
      onClose: () => networkSessions.delete(session),
    });
    if (profile.engine !== 'sqlite') networkSessions.add(session);
    void session.reconnect();
    return session;
  }

  function resumeConnections(): void {
    for (const connection of sshPool.listConnections()) void connection.check();
    for (const session of networkSessions) void session.resume();
    shells.resumeShells();
  }

  function dropConnections(): void {
    const error = new DriverError({ code: 'connectionLost', message: 'the device has no network connection' });
    for (const session of networkSessions) session.disconnect(error);
    for (const connection of sshPool.listConnections()) connection.drop(error);
  }

  function watchLifecycle(lifecycle: Lifecycle): Unsubscribe {
    const subscriptions = [
      lifecycle.subscribeToAppStatus((status) => {
        shells.setDisplaysSuspended(status === 'background');
        if (status === 'active') resumeConnections();
      }),
      lifecycle.subscribeToNetwork(({ isConnected }) => (isConnected ? resumeConnections() : dropConnections())),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  return {
    driver,
    shells,
    openDatabase,
    testProfile: (test) => testProfile(context, test),
    watchLifecycle,
  };
}

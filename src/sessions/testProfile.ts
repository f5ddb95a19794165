import type { Encryption } from '../../modules/database-driver/src';
import type { ProfileSecrets } from '../storage/createProfileSecretStore';
import { formatAddress } from '../storage/formatAddress';
import type { Profile } from '../storage/Profile';
import { Authenticator } from './Authenticator';
import { connectToHost, type Tunnel } from './connectToHost';
import { connectToSqlite } from './connectToSqlite';
import { getSshRoute } from './getSshRoute';
import type { OpenConnection } from './ManagedConnection';
import type { SessionContext } from './SessionContext';

/** The connection to an SSH host on the route (a hop), or to the tested profile itself. */
export type TestStep = { profile: Profile; isHop: boolean } & (
  | { status: 'running' }
  | { status: 'passed'; latencyMs: number; serverVersion: string; encryption: Encryption }
  | { status: 'failed'; error: unknown }
);

export interface ProfileTest {
  /** Need not be saved. */
  profile: Profile;
  secrets: ProfileSecrets;
  signal?: AbortSignal;
  onProgress?(steps: TestStep[]): void;
}

/** Connects hop by hop on connections of its own, stops at the first failure, and closes them all. */
export async function testProfile(context: SessionContext, test: ProfileTest): Promise<TestStep[]> {
  const { signal = new AbortController().signal } = test;
  const profiles = [...getSshRoute(test.profile, context.stores.profiles.getState()), test.profile];
  const connections: OpenConnection[] = [];
  const steps: TestStep[] = [];
  const route: string[] = [];

  function connect(profile: Profile, tunnel: Tunnel | null): Promise<OpenConnection> {
    if (profile.engine === 'sqlite') return connectToSqlite(context, profile);
    if (profile === test.profile) return connectToHost(context, { profile, tunnel, secrets: test.secrets }, { signal });
    return new Authenticator(context, profile).logIn({ profile, tunnel }, { signal });
  }

  for (const profile of profiles) {
    const isHop = profile !== test.profile;
    test.onProgress?.([...steps, { profile, isHop, status: 'running' }]);
    try {
      const lastHop = connections.at(-1);
      const connection = await connect(profile, lastHop ? { connectionId: lastHop.connectionId, route } : null);
      const { latencyMs, serverVersion, encryption } = connection;
      connections.push(connection);
      steps.push({ profile, isHop, status: 'passed', latencyMs, serverVersion, encryption });
      if (profile.kind === 'ssh') route.push(formatAddress(profile));
    } catch (error) {
      steps.push({ profile, isHop, status: 'failed', error });
      break;
    }
  }
  for (const connection of connections.reverse()) await connection.close();
  return steps;
}

import { mkdir, symlink } from 'node:fs/promises';
import { basename, dirname } from 'node:path';
import { createSqlitePath } from '../../src/features/connections/sqlite/sqlitePaths';
import type { Services } from '../../src/services/Services';
import { getSshRoute } from '../../src/sessions/getSshRoute';
import { createStores, type Stores } from '../../src/storage/createStores';
import { getEndpointId } from '../../src/storage/createTrustStores';
import { formatAddress } from '../../src/storage/formatAddress';
import type { NetworkProfile, SqliteProfile } from '../../src/storage/Profile';
import type { DatabaseLogin, SshServerInfo } from '../servers/TestServer';
import { createTestProfile, type ProfileOfType, type TestProfileFields } from './sessions/createTestProfile';
import { storeTestProfile } from './sessions/storeTestProfile';

export type ProfileTarget = DatabaseLogin | SshServerInfo | { engine: 'sqlite'; path: string };

export interface TestProfileOptions extends TestProfileFields {
  /** False leaves an SSH server's host key unknown, so that connecting prompts for it. */
  shouldTrustHostKey?: boolean;
}

type ProfileServices = Pick<Services, 'keyValueStore' | 'secretStore' | 'files' | 'createUuid'>;

function trustHostKey(stores: Stores, profile: NetworkProfile, { hostKeys: [hostKey] }: SshServerInfo): void {
  if (!hostKey) throw new Error(`SSH server ${formatAddress(profile)} has no host key`);
  const route = getSshRoute(profile, stores.profiles.getState()).map(formatAddress);
  const endpoint = { host: profile.host, port: profile.port, route };
  stores.knownHosts.save({
    ...endpoint,
    id: getEndpointId(endpoint),
    algorithm: hostKey.algorithm,
    fingerprintSha256: hostKey.fingerprint,
    trustedAt: profile.createdAt,
  });
}

/** Links the file into the sandbox instead of copying it, so that the test's admin connection sees the app's writes. */
async function createSqliteProfile(
  services: ProfileServices,
  path: string,
  fields: TestProfileFields,
): Promise<SqliteProfile> {
  const sqlitePath = createSqlitePath(services.createUuid(), basename(path));
  const linkPath = services.files.getAbsolutePath({ directory: 'documents', path: sqlitePath });
  await mkdir(dirname(linkPath), { recursive: true });
  await symlink(path, linkPath);
  return createTestProfile('sqlite', { sqlitePath, ...fields });
}

async function createNetworkProfile(
  stores: Stores,
  target: DatabaseLogin | SshServerInfo,
  { shouldTrustHostKey = true, ...changedFields }: TestProfileOptions,
): Promise<NetworkProfile> {
  const { engine, host, port, username, password } = target;
  const engineFields: TestProfileFields =
    target.engine === 'ssh'
      ? { privateKey: target.userKey.privateKey }
      : { database: target.database, authDatabase: 'admin', tlsMode: 'disable' };
  const fields = { host, port, username, password, ...engineFields, ...changedFields };
  const profile = await storeTestProfile(stores, engine, fields);
  if (target.engine === 'ssh' && shouldTrustHostKey) trustHostKey(stores, profile, target);
  return profile;
}

/**
 * Stores a profile named "Test" that opens `target` without a prompt and without TLS.
 * Call it before the app or its stores are created, because they read the stored data once.
 */
export async function saveTestProfile<Target extends ProfileTarget>(
  services: ProfileServices,
  target: Target,
  options: TestProfileOptions = {},
): Promise<ProfileOfType<Target['engine']>> {
  const stores = createStores(services);
  const profile =
    target.engine === 'sqlite'
      ? await createSqliteProfile(services, target.path, options)
      : await createNetworkProfile(stores, target, options);
  stores.profiles.save(profile);
  return profile as ProfileOfType<Target['engine']>;
}

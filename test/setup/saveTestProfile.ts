import { mkdir, symlink } from 'node:fs/promises';
import { basename, dirname } from 'node:path';
import { convertToSecrets } from '../../src/features/connections/form/profileFormValues';
import { createSqlitePath } from '../../src/features/connections/sqlite/sqlitePaths';
import type { Services } from '../../src/services/Services';
import { saveProfileWithSecrets } from '../../src/sessions/storedSecrets';
import { createStores, type Stores } from '../../src/storage/createStores';
import { getEndpointId } from '../../src/storage/createTrustStores';
import { formatAddress } from '../../src/storage/formatAddress';
import type { NetworkProfile, SqliteProfile } from '../../src/storage/Profile';
import type { DatabaseLogin, SshServerInfo } from '../servers/TestServer';
import {
  createTestFormValues,
  createTestProfile,
  type ProfileOfType,
  type TestProfileFields,
} from './sessions/createTestProfile';

export type ProfileTarget = DatabaseLogin | SshServerInfo | { engine: 'sqlite'; path: string };

export interface TestProfileOptions extends TestProfileFields {
  /** False leaves an SSH server's host key unknown, so that connecting prompts for it. */
  shouldTrustHostKey?: boolean;
}

type ProfileServices = Pick<Services, 'keyValueStore' | 'secretStore' | 'files' | 'createUuid'>;

function getRoute(stores: Stores, tunnelProfileId: string | null): string[] {
  const tunnel = tunnelProfileId === null ? undefined : stores.profiles.find(tunnelProfileId);
  return tunnel?.kind === 'ssh' ? [...getRoute(stores, tunnel.tunnelProfileId), formatAddress(tunnel)] : [];
}

function trustHostKey(stores: Stores, profile: NetworkProfile, { hostKeys: [hostKey] }: SshServerInfo): void {
  if (!hostKey) throw new Error(`SSH server ${formatAddress(profile)} has no host key`);
  const endpoint = { host: profile.host, port: profile.port, route: getRoute(stores, profile.tunnelProfileId) };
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
  const secrets = convertToSecrets(createTestFormValues(engine, fields));
  const profile = await saveProfileWithSecrets(stores, createTestProfile(engine, fields), secrets);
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

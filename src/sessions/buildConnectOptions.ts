import type { ConnectOptions, TlsOptions } from '../../modules/database-driver/src';
import type { ProfileSecrets } from '../storage/createProfileSecretStore';
import { getEndpointId, type TrustStores } from '../storage/createTrustStores';
import type { NetworkProfile, ServerProfile } from '../storage/Profile';

export interface ConnectTarget<TargetProfile extends NetworkProfile = NetworkProfile> {
  profile: TargetProfile;
  secrets: ProfileSecrets;
  /** The SSH hosts in between as `host:port`, first hop first. */
  route: string[];
  forwardId: number | undefined;
}

function buildTlsOptions(stores: TrustStores, { profile, secrets, route }: ConnectTarget<ServerProfile>): TlsOptions {
  // The driver matches host and port, because only it learns the members of a MongoDB replica set.
  const trustedCertificates = stores.pinnedCertificates
    .getState()
    .filter((pin) => pin.id === getEndpointId({ ...pin, route }))
    .map(({ host, port, fingerprintSha256 }) => ({ host, port, fingerprint: fingerprintSha256 }));
  return {
    mode: profile.tlsMode,
    trustedCertificates,
    caCertificate: profile.caCertificate?.pem,
    clientCertificate: profile.clientCertificate?.pem,
    clientKey: secrets.privateKey,
  };
}

export function buildConnectOptions(stores: TrustStores, target: ConnectTarget): ConnectOptions {
  const { profile, secrets, route, forwardId } = target;
  const address = { host: profile.host, port: profile.port, forwardId };

  if (profile.kind === 'ssh') {
    const knownHost = stores.knownHosts.find(getEndpointId({ ...address, route }));
    const trustedHostKey = knownHost && { algorithm: knownHost.algorithm, fingerprint: knownHost.fingerprintSha256 };
    return { engine: 'ssh', ...address, ...secrets, username: profile.username, trustedHostKey };
  }

  const serverOptions = {
    ...address,
    tls: buildTlsOptions(stores, { ...target, profile }),
    username: profile.username || undefined,
    password: secrets.password,
    database: profile.database || undefined,
  };
  if (profile.engine !== 'mongodb') return { engine: profile.engine, ...serverOptions };
  return {
    engine: 'mongodb',
    ...serverOptions,
    authenticationDatabase: profile.authDatabase || undefined,
    replicaSet: profile.replicaSet || undefined,
    additionalHosts: profile.additionalHosts,
    isSrv: profile.isSrv,
  };
}

import type { CertificateDetails, PublicKeyDetails } from '../../modules/database-driver/src';
import { getEndpointId } from '../storage/createTrustStores';
import type { ConnectTarget } from './buildConnectOptions';
import { requireAnswer } from './requireAnswer';
import type { SessionContext } from './SessionContext';

/** Stores the host key once the user accepts it. */
export async function requestHostKeyTrust(
  { stores, prompts }: SessionContext,
  { profile, route }: ConnectTarget,
  hostKey: PublicKeyDetails,
  signal: AbortSignal,
): Promise<void> {
  const endpoint = { host: profile.host, port: profile.port, route };
  const id = getEndpointId(endpoint);
  const knownHost = stores.knownHosts.find(id) ?? null;
  requireAnswer(await prompts.confirmHostKey({ profile, hostKey, knownHost }, signal));
  stores.knownHosts.save({
    ...endpoint,
    id,
    algorithm: hostKey.algorithm,
    fingerprintSha256: hostKey.fingerprint,
    trustedAt: new Date().toISOString(),
  });
}

/** Pins the certificate once the user accepts it. */
export async function requestCertificateTrust(
  { stores, prompts }: SessionContext,
  { route }: ConnectTarget,
  certificate: CertificateDetails,
  signal: AbortSignal,
): Promise<void> {
  const endpoint = { host: certificate.host, port: certificate.port, route };
  const id = getEndpointId(endpoint);
  const pinnedCertificate = stores.pinnedCertificates.find(id) ?? null;
  requireAnswer(await prompts.confirmCertificate({ certificate, pinnedCertificate }, signal));
  stores.pinnedCertificates.save({
    ...endpoint,
    id,
    subject: certificate.subject,
    issuer: certificate.issuer,
    expiresAt: new Date(certificate.expiresAt).toISOString(),
    fingerprintSha256: certificate.fingerprint,
    trustedAt: new Date().toISOString(),
  });
}

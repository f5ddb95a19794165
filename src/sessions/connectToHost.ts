import { type AuthenticationChallenge, DriverError } from '../../modules/database-driver/src';
import type { ProfileSecrets } from '../storage/createProfileSecretStore';
import type { NetworkProfile } from '../storage/Profile';
import { buildConnectOptions, type ConnectTarget } from './buildConnectOptions';
import type { ConnectAttempt, OpenConnection } from './ManagedConnection';
import { requestCertificateTrust, requestHostKeyTrust } from './requestTrust';
import { requireAnswer } from './requireAnswer';
import type { SessionContext } from './SessionContext';

/** A live SSH connection that another connection goes through. */
export interface Tunnel {
  connectionId: number;
  /** Its own `host:port`, after those of its jump hosts. */
  route: string[];
}

export interface HostTarget {
  profile: NetworkProfile;
  tunnel: Tunnel | null;
}

type Handshake = Omit<OpenConnection, 'close'>;

async function runHandshake(
  context: SessionContext,
  target: ConnectTarget,
  attempt: ConnectAttempt,
): Promise<Handshake> {
  let startTime = Date.now();
  let lastAnswers: string[] | null = [];

  async function onChallenge(challenge: AuthenticationChallenge): Promise<string[] | null> {
    const promptTime = Date.now();
    lastAnswers = await context.prompts.answerChallenge({ profile: target.profile, challenge }, attempt.signal);
    startTime += Date.now() - promptTime;
    return lastAnswers;
  }

  try {
    const info = await context.driver.connect(buildConnectOptions(context.stores, target), { ...attempt, onChallenge });
    return { ...info, latencyMs: Date.now() - startTime };
  } catch (error) {
    requireAnswer(lastAnswers);
    throw error;
  }
}

/** The driver refuses an unknown server before it sends a credential, so accepting one starts a new handshake. */
async function runTrustedHandshake(
  context: SessionContext,
  target: ConnectTarget,
  attempt: ConnectAttempt,
): Promise<Handshake> {
  try {
    return await runHandshake(context, target, attempt);
  } catch (error) {
    if (!(error instanceof DriverError)) throw error;
    if (error.hostKey) await requestHostKeyTrust(context, target, error.hostKey, attempt.signal);
    else if (error.certificate) await requestCertificateTrust(context, target, error.certificate, attempt.signal);
    else throw error;
    return runTrustedHandshake(context, target, attempt);
  }
}

/** Opens one connection to a database server or SSH host, with a forward of its own when `tunnel` is given. */
export async function connectToHost(
  context: SessionContext,
  { profile, secrets, tunnel }: HostTarget & { secrets: ProfileSecrets },
  attempt: ConnectAttempt,
): Promise<OpenConnection> {
  const { driver } = context;
  const forward = tunnel && (await driver.forward(tunnel.connectionId, profile));
  const target = { profile, secrets, route: tunnel?.route ?? [], forwardId: forward?.forwardId };

  async function closeResources(connectionId?: number): Promise<void> {
    const resourceIds = [connectionId, forward?.forwardId].filter((id) => id !== undefined);
    await Promise.all(resourceIds.map((id) => driver.close(id)));
  }

  try {
    const handshake = await runTrustedHandshake(context, target, attempt);
    return { ...handshake, close: () => closeResources(handshake.connectionId) };
  } catch (error) {
    await closeResources();
    throw error;
  }
}

import { AppError } from '../errors/AppError';
import { getErrorMessage } from '../errors/getErrorMessage';
import { hasErrorCode } from '../errors/hasErrorCode';
import type { Tunnel } from './connectToHost';
import type { SshLease } from './SshLease';

/** A failure names the SSH profile, so that its wrong password is not mistaken for the database's. */
export async function openTunnel(lease: SshLease): Promise<Tunnel> {
  try {
    return { connectionId: await lease.connect(), route: lease.route };
  } catch (cause) {
    if (hasErrorCode(cause, 'connectionCancelled', 'sshHopFailed')) throw cause;
    const { id, name } = lease.profile;
    const error = new AppError('sshHopFailed', `SSH profile ${id} failed: ${getErrorMessage(cause)}`, { name });
    error.cause = cause;
    throw error;
  }
}

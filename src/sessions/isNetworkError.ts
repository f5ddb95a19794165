import { hasErrorCode } from '../errors/hasErrorCode';

/** True for a failure that can go away without any change to the profile. */
export function isNetworkError(error: unknown): boolean {
  if (error instanceof Error && hasErrorCode(error, 'sshHopFailed')) return isNetworkError(error.cause);
  return hasErrorCode(
    error,
    'connectionLost',
    'notConnected',
    'hostNotFound',
    'hostUnreachable',
    'connectionRefused',
    'timeout',
    'tunnelFailed',
  );
}

import type { Encryption } from '../../../modules/database-driver/src';
import type { DatabaseProfile } from '../../storage/Profile';

export type TransportSecurity = Encryption | 'localFile' | 'tunnelOnly';

/** Returns how data is protected when it leaves the device, or null before the first connection. */
export function getTransportSecurity(
  profile: DatabaseProfile,
  encryption: Encryption | null,
): TransportSecurity | null {
  if (profile.engine === 'sqlite') return 'localFile';
  return encryption === 'none' && profile.tunnelProfileId !== null ? 'tunnelOnly' : encryption;
}

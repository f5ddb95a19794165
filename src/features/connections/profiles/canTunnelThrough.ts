import { getSshRoute } from '../../../sessions/getSshRoute';
import type { Profile, SshProfile } from '../../../storage/Profile';

/** False when `host` itself goes through the profile, or when its own route is broken. */
export function canTunnelThrough(profileId: string, host: SshProfile, profiles: readonly Profile[]): boolean {
  try {
    return getSshRoute(host, profiles).every((hop) => hop.id !== profileId);
  } catch {
    return false;
  }
}

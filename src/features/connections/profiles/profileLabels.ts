import { formatAddress } from '../../../storage/formatAddress';
import type { NetworkProfile, ProfileType } from '../../../storage/Profile';
import { DEFAULT_PORTS } from './defaultPorts';

/** Product names, which are the same in every language. */
export const PROFILE_TYPE_NAMES: Record<ProfileType, string> = {
  postgresql: 'PostgreSQL',
  mysql: 'MySQL',
  mariadb: 'MariaDB',
  sqlite: 'SQLite',
  mongodb: 'MongoDB',
  redis: 'Redis',
  ssh: 'SSH',
};

/** Leaves out the default port. */
export function formatProfileHost(profile: NetworkProfile): string {
  return profile.port === DEFAULT_PORTS[profile.engine ?? 'ssh'] ? profile.host : formatAddress(profile);
}

export function formatProfileLogin(profile: NetworkProfile): string {
  const host = formatProfileHost(profile);
  return profile.username === '' ? host : `${profile.username}@${host}`;
}

/** Leaves out the build details: `15.18 (Debian 15.18-0+deb12u1)` gives `PostgreSQL 15.18`. */
export function formatServerName(type: ProfileType, serverVersion: string | null): string {
  return `${PROFILE_TYPE_NAMES[type]} ${serverVersion?.replace(/[\s-].*/, '') ?? ''}`.trim();
}

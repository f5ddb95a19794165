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

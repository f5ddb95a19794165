import type { ProfileType } from '../../../storage/Profile';

export type NetworkProfileType = Exclude<ProfileType, 'sqlite'>;

export const DEFAULT_PORTS: Record<NetworkProfileType, number> = {
  postgresql: 5432,
  mysql: 3306,
  mariadb: 3306,
  mongodb: 27017,
  redis: 6379,
  ssh: 22,
};

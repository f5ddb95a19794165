import type { SshProfile } from '../storage/Profile';

/** A share in an SSH profile's one connection, which closes when its last lease is released. */
export interface SshLease {
  readonly profile: SshProfile;
  /** The `host:port` of each jump host, then of the profile itself. */
  readonly route: string[];
  /** Resolves the id of the live connection, and logs in first when there is none. */
  connect(): Promise<number>;
  /** Drops the connection, and those of its jump hosts, unless it answers a ping. */
  checkConnection(): Promise<void>;
  release(): Promise<void>;
}

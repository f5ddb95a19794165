import type { Address } from '../../src/storage/Profile';
import type { TestCertificate } from './certificates';
import type { ServerEngine } from './engines';
import type { SshKey } from './ssh/createSshKey';

export const LOOPBACK_HOST = '127.0.0.1';
export const DATABASE_USERNAME = 'workbench';
export const TEST_PASSWORD = 'test-password';

export interface Login extends Address {
  username: string;
  password: string;
}

/** Everything that a client needs to open one database. */
export interface DatabaseLogin<Engine extends ServerEngine = ServerEngine> extends Login {
  engine: Engine;
  database: string;
}

/** A running server with the login of its superuser. It is plain data, so the manifest can hold it. */
export interface DatabaseServerInfo<Engine extends ServerEngine = ServerEngine> extends DatabaseLogin<Engine> {
  /** Equal to `port`, except on Redis, which serves TLS on a second port. */
  tlsPort: number;
  logPath: string;
}

export interface SshServerInfo extends Login {
  engine: 'ssh';
  hostKeys: SshKey[];
  /** An authorized Ed25519 key without a passphrase. */
  userKey: SshKey;
  homeDirectory: string;
  logPath: string;
}

export interface DatabaseServerOptions {
  /** Offers TLS beside plaintext. Without it the server has no TLS. */
  certificate?: TestCertificate;
  /** Appended to the server's command line. */
  extraArguments?: string[];
  /** PostgreSQL: lines of pg_hba.conf that precede the default rule. */
  hbaRules?: string[];
  /** MongoDB: makes the server the only member of this replica set. */
  replicaSetName?: string;
}

export interface ServerControls<Options> {
  /** Ends the server and every connection to it. */
  stop(): Promise<void>;
  /** Stops the server if it runs, then starts it on the same port with the same data. */
  restart(changedOptions?: Partial<Options>): Promise<void>;
}

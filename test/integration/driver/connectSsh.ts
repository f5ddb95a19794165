import type {
  ConnectCallbacks,
  ConnectionInfo,
  DatabaseDriver,
  SshOptions,
} from '../../../modules/database-driver/src';
import type { SshServerInfo } from '../../servers/TestServer';
import { createTestDriver } from '../../setup/createTestDriver';

export interface TestSshConnection extends ConnectionInfo {
  driver: DatabaseDriver;
}

type Overrides = Partial<SshOptions> & ConnectCallbacks & { driver?: DatabaseDriver };

/** Connects a new driver with the account's password, trusting the server's first host key. */
export async function connectSsh(server: SshServerInfo, overrides: Overrides = {}): Promise<TestSshConnection> {
  const { driver = createTestDriver(), onChallenge, onConnectionLost, signal, ...options } = overrides;
  const { engine, host, port, username, password } = server;
  const [trustedHostKey] = server.hostKeys.map(({ algorithm, fingerprint }) => ({ algorithm, fingerprint }));
  const connection = await driver.connect(
    { engine, host, port, username, password, trustedHostKey, ...options },
    { onChallenge, onConnectionLost, signal },
  );
  return { ...connection, driver };
}

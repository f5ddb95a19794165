import { createHash, generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { type Connection, type ParsedKey, Server, utils } from 'ssh2';
import { LOOPBACK_HOST, type Login, TEST_PASSWORD } from '../../servers/TestServer';
import { registerCleanup } from '../registerCleanup';

interface LoopbackSshServer extends Login {
  fingerprint: string;
  /** The method of each authentication request received so far. */
  authMethods: string[];
  getLoginCount(): number;
  getOpenConnectionCount(): number;
  stop(): Promise<void>;
}

function generateHostKey(): { hostKey: string; fingerprint: string } {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'prime256v1' });
  const hostKey = privateKey.export({ type: 'sec1', format: 'pem' }).toString();
  const publicKey = (utils.parseKey(hostKey) as ParsedKey).getPublicSSH();
  const digest = createHash('sha256').update(publicKey).digest('base64');
  return { hostKey, fingerprint: `SHA256:${digest.replace(/=+$/, '')}` };
}

/** Starts an in-process SSH server with a new host key, a password login and a shell that prints nothing. */
export async function startLoopbackSshServer({ port = 0, password = TEST_PASSWORD } = {}): Promise<LoopbackSshServer> {
  const { hostKey, fingerprint } = generateHostKey();
  const connections = new Set<Connection>();
  const authMethods: string[] = [];
  let loginCount = 0;

  const server = new Server({ hostKeys: [hostKey] }, (connection) => {
    connections.add(connection);
    connection.on('authentication', (request) => {
      authMethods.push(request.method);
      if (request.method === 'password' && request.password === password) request.accept();
      else request.reject(['password']);
    });
    connection.on('ready', () => (loginCount += 1));
    connection.on('session', (acceptSession) => {
      acceptSession()
        .on('pty', (accept) => accept?.())
        .on('shell', (accept) => accept());
    });
    // A client that refuses the host key disconnects during the handshake, which ssh2 reports as an error.
    connection.on('error', () => connections.delete(connection));
    connection.on('close', () => connections.delete(connection));
  });
  await once(server.listen(port, LOOPBACK_HOST), 'listening');

  async function stop(): Promise<void> {
    for (const connection of connections) connection.end();
    await new Promise((resolve) => server.close(resolve));
  }
  registerCleanup(stop);

  return {
    host: LOOPBACK_HOST,
    port: (server.address() as AddressInfo).port,
    username: 'deploy',
    password,
    fingerprint,
    authMethods,
    getLoginCount: () => loginCount,
    getOpenConnectionCount: () => connections.size,
    stop,
  };
}

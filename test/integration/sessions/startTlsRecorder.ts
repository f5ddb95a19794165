import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { TLSSocket } from 'node:tls';
import type { Address } from '../../../src/storage/Profile';
import { createCertificate } from '../../servers/certificates';
import { type DatabaseLogin, LOOPBACK_HOST } from '../../servers/TestServer';
import { registerCleanup } from '../../setup/registerCleanup';

const POSTGRESQL_SSL_REQUEST_LENGTH = 8;
const MYSQL_SSL_REQUEST_LENGTH = 36;

interface TlsRecorder extends Address {
  fingerprint: string;
  /** The number of bytes that clients have sent inside TLS. */
  getByteCount(): number;
}

async function skipBytes(socket: Socket, byteCount: number): Promise<void> {
  while (socket.read(byteCount) === null) await once(socket, 'readable');
}

/** Answers the plaintext messages that precede the TLS handshake in the engine's protocol. */
async function acceptTlsRequest(client: Socket, server: DatabaseLogin): Promise<void> {
  if (server.engine === 'postgresql') {
    await skipBytes(client, POSTGRESQL_SSL_REQUEST_LENGTH);
    client.write('S');
  } else if (server.engine === 'mysql' || server.engine === 'mariadb') {
    const upstream = connect(server.port, server.host);
    const [greeting] = await once(upstream, 'data');
    upstream.destroy();
    client.write(greeting);
    await skipBytes(client, MYSQL_SSL_REQUEST_LENGTH);
  }
}

/** Stands in for `server` with a self-signed certificate, counts the first decrypted bytes, and disconnects. */
export async function startTlsRecorder(server: DatabaseLogin): Promise<TlsRecorder> {
  const { pem, keyPem, fingerprint } = await createCertificate();
  let byteCount = 0;

  async function recordClient(client: Socket): Promise<void> {
    await acceptTlsRequest(client, server);
    for await (const chunk of new TLSSocket(client, { isServer: true, cert: pem, key: keyPem })) {
      byteCount += chunk.length;
      break;
    }
  }

  // A client that refuses the certificate ends the handshake with an alert.
  const listener = createServer((client) => recordClient(client).catch(() => client.destroy()));
  await once(listener.listen(0, LOOPBACK_HOST), 'listening');
  registerCleanup(() => listener.close());

  const { port } = listener.address() as AddressInfo;
  return { host: LOOPBACK_HOST, port, fingerprint, getByteCount: () => byteCount };
}

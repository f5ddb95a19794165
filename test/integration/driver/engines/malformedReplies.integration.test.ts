import { once } from 'node:events';
import { type AddressInfo, connect, createServer } from 'node:net';
import fc from 'fast-check';
import type { DriverError } from '../../../../modules/database-driver/src';
import { SERVER_ENGINES, type ServerEngine } from '../../../servers/engines';
import { getSharedServers } from '../../../servers/getSharedServers';
import { LOOPBACK_HOST } from '../../../servers/TestServer';
import { createTestDriver } from '../../../setup/createTestDriver';
import { registerCleanup } from '../../../setup/registerCleanup';
import { openTestConnection, type TestConnection } from './openTestConnection';

interface Corruption {
  offset: number;
  byte: number;
}

const sendSqlRequest = ({ query }: TestConnection): Promise<unknown> =>
  query(['SELECT id, name FROM customers', 'SELECT missing'], { rowLimit: 2 });
const REQUESTS: Record<ServerEngine, (connection: TestConnection) => Promise<unknown>> = {
  postgresql: sendSqlRequest,
  mysql: sendSqlRequest,
  mariadb: sendSqlRequest,
  redis: ({ driver, connectionId }) => driver.runRedisCommands(connectionId, [['COMMAND', 'INFO', 'GET']]),
  mongodb: ({ driver, connectionId }) =>
    driver.runMongodbCommand(connectionId, { database: 'shop', command: '{"find":"customers","limit":2}' }),
};

/** Relays to `port`. In each connection, replaces one byte of the server's and then ends the connection. */
async function startCorruptingProxy(port: number, { offset, byte }: Corruption): Promise<number> {
  const listener = createServer((client) => {
    const server = connect(port, LOOPBACK_HOST).on('error', () => client.destroy());
    client.on('error', () => server.destroy()).pipe(server);
    server.on('data', (chunk: Buffer) => {
      const index = offset - (server.bytesRead - chunk.length);
      if (index >= chunk.length) return void client.write(chunk);
      chunk[index] = byte;
      client.end(chunk);
      server.destroy();
    });
  });
  await once(listener.listen(0, LOOPBACK_HOST), 'listening');
  registerCleanup(() => listener.close());
  return (listener.address() as AddressInfo).port;
}

test.each(SERVER_ENGINES)('no corrupted byte from %s makes the driver panic or hang', async (engine) => {
  const server = getSharedServers()[engine];
  const driver = createTestDriver();
  const corruptions = fc.record({
    offset: fc.noBias(fc.nat(1000)),
    byte: fc.constantFrom(0, 1, 0x7f, 0x80, 0xfb, 0xfe, 0xff),
  });

  const property = fc.asyncProperty(corruptions, async (corruption) => {
    const port = await startCorruptingProxy(server.port, corruption);

    const errorCode = await openTestConnection(server, { port }, driver)
      .then((connection) => REQUESTS[engine](connection).finally(() => driver.close(connection.connectionId)))
      .catch((error: DriverError) => error.code);

    expect(errorCode).not.toBe('internal');
  });
  await fc.assert(property, { seed: 1, numRuns: 25 });
});

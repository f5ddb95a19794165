import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import type { Address } from '../../../src/storage/Profile';
import { getSharedServers } from '../../servers/getSharedServers';
import { readServerLog } from '../../servers/readServerLog';
import { type OpensshServer, startOpenssh } from '../../servers/startOpenssh';
import { startProxy } from '../../servers/startProxy';
import { LOOPBACK_HOST } from '../../servers/TestServer';
import { waitUntil } from '../../setup/waitUntil';
import { connectSsh, type TestSshConnection } from './connectSsh';
import { openTestShell } from './openTestShell';

const { openssh, postgresql } = getSharedServers();

async function connectPostgresql({ driver, connectionId }: TestSshConnection, target: Address = postgresql) {
  const { forwardId } = await driver.forward(connectionId, target);
  return { forwardId, ...(await driver.connect({ ...postgresql, tls: { mode: 'disable' }, forwardId })) };
}

/** Returns the local port of a forward, which the driver reports only to the SSH server. */
async function readOriginatorPort(server: OpensshServer): Promise<number> {
  const findPort = () => /originator 127\.0\.0\.1 port (\d+)/.exec(readServerLog(server))?.[1];
  await waitUntil(() => findPort() !== undefined);
  return Number(findPort());
}

test('a shell opens on a server behind a jump host', async () => {
  const server = await startOpenssh();
  const { driver, connectionId } = await connectSsh(openssh);
  const { forwardId } = await driver.forward(connectionId, server);

  const connection = await connectSsh(server, { driver, forwardId, port: 0 });
  const shell = await openTestShell(connection, { command: 'printf $HOME' });

  await shell.waitForEnd();
  expect(shell.getOutput()).toBe(server.homeDirectory);
});

test('a second local process cannot use an open forward', async () => {
  const [server, target] = await Promise.all([startOpenssh(), startProxy(postgresql)]);
  await connectPostgresql(await connectSsh(server), target);
  const localPort = await readOriginatorPort(server);

  const receivedText = await text(connect(localPort, LOOPBACK_HOST));

  expect(receivedText).toBe('');
  expect(target.getStatistics().connectionCount).toBe(1);
});

test('a closed target port is reported as the SSH error', async () => {
  const target = await startProxy(postgresql);
  await target.stopListening();

  await expect(connectPostgresql(await connectSsh(openssh), target)).rejects.toMatchObject({
    code: 'tunnelFailed',
    message: `the SSH server cannot connect to 127.0.0.1:${target.port}`,
  });
});

test('a server that forbids forwarding says so', async () => {
  const server = await startOpenssh({ configLines: ['AllowTcpForwarding no'] });

  await expect(connectPostgresql(await connectSsh(server))).rejects.toMatchObject({
    code: 'tunnelFailed',
    message: `the SSH server does not allow a forward to 127.0.0.1:${postgresql.port}`,
  });
});

test('a query that loses its tunnel fails with the SSH error', async () => {
  const [sshProxy, target] = await Promise.all([startProxy(openssh), startProxy(postgresql)]);
  const ssh = await connectSsh(openssh, { port: sshProxy.port });
  const { connectionId } = await connectPostgresql(ssh, target);
  target.setRequestTrigger({ pattern: /SELECT 1/, shouldDeliver: false, action: sshProxy.resetConnections });

  await expect(ssh.driver.query(connectionId, [{ sql: 'SELECT 1' }])).rejects.toMatchObject({
    code: 'connectionLost',
    message: expect.stringContaining('the SSH connection ended'),
  });
});

test.each(['connectionId', 'forwardId'] as const)('closing the %s closes the socket at the target', async (idName) => {
  const target = await startProxy(postgresql);
  const ssh = await connectSsh(openssh);
  const database = await connectPostgresql(ssh, target);
  expect(target.getOpenConnectionCount()).toBe(1);

  await ssh.driver.close(database[idName]);

  await waitUntil(() => target.getOpenConnectionCount() === 0);
});

test('a flooded shell does not stall a tunnel on the same connection', async () => {
  const ssh = await connectSsh(openssh);
  await openTestShell(ssh, { command: 'cat /dev/zero', acknowledgement: new Promise(() => {}) });
  const { connectionId } = await connectPostgresql(ssh);

  const { results } = await ssh.driver.query(connectionId, [
    { sql: 'SELECT pg_sleep(0.5)' },
    { sql: "SELECT repeat('x', 1000) FROM generate_series(1, 5000)" },
  ]);

  expect(results[1]?.rows).toHaveLength(5000);
});

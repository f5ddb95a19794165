import { SERVER_ENGINES } from '../../../servers/engines';
import { getSharedServers } from '../../../servers/getSharedServers';
import { findFreePort } from '../../../servers/process/findFreePort';
import { startProxy } from '../../../servers/startProxy';
import { waitUntil } from '../../../setup/waitUntil';
import { openMeteredConnection, openTestConnection } from './openTestConnection';

describe.each(SERVER_ENGINES)('%s', (engine) => {
  const { [engine]: server, certificate, openssh } = getSharedServers();

  test('reports the server version', async () => {
    expect((await openTestConnection(server)).serverVersion).toMatch(/^(?!5\.5\.5-)\d+\.\d+/);
  });

  test.each([{ password: 'wrong' }, { password: undefined }])('%j is an authentication failure', async (options) => {
    await expect(openTestConnection(server, options)).rejects.toMatchObject({ code: 'authenticationFailed' });
  });

  test('a closed port is reported as refused', async () => {
    await expect(openTestConnection(server, { port: await findFreePort() })).rejects.toMatchObject({
      code: 'connectionRefused',
    });
  });

  test('a server of another protocol is an error', async () => {
    await expect(openTestConnection(server, { port: openssh.port })).rejects.toMatchObject({ code: 'protocol' });
  });

  test('connects over verified TLS', async () => {
    const tls = { mode: 'require', caCertificate: certificate.caPem } as const;

    expect((await openTestConnection(server, { port: server.tlsPort, tls })).encryption).toBe('verified');
  });

  test('an untrusted certificate is reported with its address and fingerprint', async () => {
    const connection = openTestConnection(server, { port: server.tlsPort, tls: { mode: 'require' } });

    await expect(connection).rejects.toMatchObject({
      code: 'certificateUntrusted',
      certificate: { host: server.host, port: server.tlsPort, fingerprint: certificate.fingerprint },
    });
  });

  test('ping takes one round trip', async () => {
    const { driver, connectionId, proxy } = await openMeteredConnection(server);

    await driver.ping(connectionId);

    expect(proxy.getStatistics().roundTripCount).toBe(1);
  });

  test('reports the reset of an idle connection', async () => {
    const proxy = await startProxy(server);
    const { connectionLoss } = await openTestConnection(server, { port: proxy.port });

    proxy.resetConnections();

    expect(await connectionLoss).toMatchObject({ code: 'connectionLost' });
  });

  test('close ends every socket', async () => {
    const proxy = await startProxy(server);
    const { driver, connectionId } = await openTestConnection(server, { port: proxy.port });

    await driver.close(connectionId);

    await expect(waitUntil(() => proxy.getOpenConnectionCount() === 0)).resolves.toBeUndefined();
  });
});

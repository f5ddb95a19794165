import { getSharedServers } from '../../servers/getSharedServers';
import { readServerLog } from '../../servers/readServerLog';
import { createSshKey } from '../../servers/ssh/createSshKey';
import { startOpenssh } from '../../servers/startOpenssh';
import { startProxy } from '../../servers/startProxy';
import { waitUntil } from '../../setup/waitUntil';
import { connectSsh } from './connectSsh';

const { openssh } = getSharedServers();

describe('host key', () => {
  test('an unknown key is reported with the fingerprint that ssh-keygen prints', async () => {
    await expect(connectSsh(openssh, { trustedHostKey: undefined })).rejects.toMatchObject({
      code: 'hostKeyUntrusted',
      hostKey: { algorithm: 'ssh-ed25519', fingerprint: openssh.hostKeys[0]?.fingerprint },
    });
  });

  test('a key of another type is reported as changed', async () => {
    const trustedHostKey = await createSshKey({ type: 'ecdsa' });

    await expect(connectSsh(openssh, { trustedHostKey })).rejects.toMatchObject({
      code: 'hostKeyChanged',
      hostKey: { fingerprint: openssh.hostKeys[0]?.fingerprint },
    });
  });

  test('a server with a changed key receives no authentication request', async () => {
    const server = await startOpenssh();

    await expect(connectSsh(server, { trustedHostKey: openssh.hostKeys[0] })).rejects.toThrow();

    await waitUntil(() => /Connection (closed|reset) by/.test(readServerLog(server)));
    expect(readServerLog(server)).not.toContain('userauth-request');
  });

  test('a server that gains a preferred key type still matches its trusted key', async () => {
    const server = await startOpenssh({ hostKeys: [await createSshKey({ type: 'ecdsa' }), await createSshKey()] });

    await expect(connectSsh(server)).resolves.toMatchObject({ encryption: 'pinned' });
  });
});

describe('algorithms', () => {
  test('a server limited to FIPS algorithms connects', async () => {
    const configLines = ['KexAlgorithms ecdh-sha2-nistp256', 'Ciphers aes128-gcm@openssh.com'];

    await expect(connectSsh(await startOpenssh({ configLines }))).resolves.toMatchObject({ encryption: 'pinned' });
  });

  test('a failed negotiation names what the server offers', async () => {
    await expect(connectSsh(await startOpenssh({ configLines: ['Ciphers 3des-cbc'] }))).rejects.toMatchObject({
      code: 'sshNegotiationFailed',
      message: 'no supported Cipher algorithm among 3des-cbc',
    });
  });
});

describe('lifecycle', () => {
  test('a closed port is reported as refused', async () => {
    const proxy = await startProxy(openssh);
    await proxy.stopListening();

    await expect(connectSsh(openssh, { port: proxy.port })).rejects.toMatchObject({ code: 'connectionRefused' });
  });

  test('connecting to a silent server can be cancelled', async () => {
    const proxy = await startProxy(openssh);
    proxy.dropTraffic();
    const controller = new AbortController();
    const connection = connectSsh(openssh, { port: proxy.port, signal: controller.signal });
    await waitUntil(() => proxy.getStatistics().connectionCount === 1);

    controller.abort();

    await expect(connection).rejects.toMatchObject({ code: 'cancelled' });
  });

  test('a reset of an idle connection is reported', async () => {
    const proxy = await startProxy(openssh);
    const onConnectionLost = jest.fn();
    await connectSsh(openssh, { port: proxy.port, onConnectionLost });

    proxy.resetConnections();

    await waitUntil(() => onConnectionLost.mock.calls.length > 0);
    expect(onConnectionLost).toHaveBeenCalledWith(expect.objectContaining({ code: 'connectionLost' }));
  });

  test('close fails a ping that a silent server has not answered', async () => {
    const proxy = await startProxy(openssh);
    const { driver, connectionId } = await connectSsh(openssh, { port: proxy.port });
    proxy.dropTraffic();

    const [ping] = await Promise.allSettled([driver.ping(connectionId), driver.close(connectionId)]);

    expect(ping).toMatchObject({ status: 'rejected', reason: { code: 'connectionLost' } });
  });

  test('close tells the server that the user disconnected', async () => {
    const server = await startOpenssh();
    const { driver, connectionId } = await connectSsh(server);

    await driver.close(connectionId);

    await waitUntil(() => readServerLog(server).includes('do_cleanup'));
    expect(readServerLog(server)).toContain('disconnected by user');
  });
});

import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { registerCleanup } from '../setup/registerCleanup';
import { waitUntil } from '../setup/waitUntil';
import { type ProxyOptions, startProxy, type TestProxy } from './startProxy';
import { LOOPBACK_HOST } from './TestServer';

async function startEchoProxy(options?: ProxyOptions): Promise<{ proxy: TestProxy; requests: string[] }> {
  const requests: string[] = [];
  const server = createServer((socket) => {
    socket.on('data', (chunk) => requests.push(chunk.toString())).on('error', () => socket.destroy());
    socket.pipe(socket);
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  registerCleanup(() => server.close());
  const { port } = server.address() as AddressInfo;
  return { proxy: await startProxy({ host: LOOPBACK_HOST, port }, options), requests };
}

function connectClient({ host, port }: TestProxy): Socket {
  const client = connect({ host, port }).setEncoding('utf8');
  registerCleanup(() => client.destroy());
  return client;
}

async function sendRequest(client: Socket, text: string): Promise<string> {
  client.write(text);
  const [reply] = await once(client, 'data');
  return reply;
}

test('a new connection and two sequential requests are three round trips', async () => {
  const { proxy } = await startEchoProxy({ roundTripMs: 20 });
  const client = connectClient(proxy);

  await sendRequest(client, 'one');
  await sendRequest(client, 'two');

  expect(proxy.getStatistics()).toEqual({
    roundTripCount: 3,
    sentByteCount: 6,
    receivedByteCount: 6,
    connectionCount: 1,
  });
});

test('parallel requests on two connections are one round trip', async () => {
  const { proxy } = await startEchoProxy({ roundTripMs: 20 });
  const clients = [connectClient(proxy), connectClient(proxy)];
  await Promise.all(clients.map((client) => sendRequest(client, 'hello')));
  proxy.clearStatistics();

  await Promise.all(clients.map((client) => sendRequest(client, 'query')));

  expect(proxy.getStatistics().roundTripCount).toBe(1);
});

test('a transfer larger than the link window arrives whole before the end of the stream', async () => {
  const { proxy } = await startEchoProxy({ roundTripMs: 4, bitsPerSecond: 200_000_000 });
  const text = '0123456789'.repeat(200_000);

  const chunks = await connectClient(proxy).end(text).toArray();

  expect(chunks.join('') === text).toBe(true);
});

test('resetConnections resets an open connection', async () => {
  const { proxy } = await startEchoProxy();
  const client = connectClient(proxy);
  await sendRequest(client, 'hello');

  proxy.resetConnections();

  await expect(once(client, 'data')).rejects.toMatchObject({ code: 'ECONNRESET' });
});

test('stopListening refuses new connections', async () => {
  const { proxy } = await startEchoProxy();

  await proxy.stopListening();

  await expect(once(connectClient(proxy), 'connect')).rejects.toMatchObject({ code: 'ECONNREFUSED' });
});

test('a dropped connection stays silent after resume', async () => {
  const { proxy, requests } = await startEchoProxy();
  const client = connectClient(proxy);
  await sendRequest(client, 'before');

  proxy.dropTraffic();
  await proxy.resume();
  client.write('dropped');
  await sendRequest(connectClient(proxy), 'after');

  expect(requests).toEqual(['before', 'after']);
});

test('a trigger can deliver a request and lose its reply', async () => {
  const { proxy, requests } = await startEchoProxy();
  const client = connectClient(proxy);
  proxy.setRequestTrigger({ pattern: /COMMIT/, shouldDeliver: true, action: proxy.resetConnections });
  await sendRequest(client, 'BEGIN');

  await expect(sendRequest(client, 'COMMIT')).rejects.toMatchObject({ code: 'ECONNRESET' });

  await waitUntil(() => requests.length === 2);
  expect(requests).toEqual(['BEGIN', 'COMMIT']);
});

import { once } from 'node:events';
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { WebSocket } from 'ws';
import { findFreePort } from '../../test/servers/process/findFreePort';
import { createTemporaryDirectory } from '../../test/setup/createTemporaryDirectory';
import { startDevServer } from './startDevServer';

const PREVIEW_ORIGIN = 'http://localhost:8090';

let port: number;
let dataDirectory: string;

beforeEach(async () => {
  port = await findFreePort();
  dataDirectory = createTemporaryDirectory();
  await startDevServer({ port, previewOrigin: PREVIEW_ORIGIN, dataDirectory });
});

async function openSocket(path: string, origin = PREVIEW_ORIGIN): Promise<WebSocket> {
  const socket = new WebSocket(`ws://127.0.0.1:${port}${path}`, { origin });
  await once(socket, 'open');
  return socket;
}

async function sendRequest(path: string, request: object): Promise<unknown> {
  const socket = await openSocket(path);
  socket.send(JSON.stringify({ id: 1, ...request }));
  const [reply] = await once(socket, 'message');
  return JSON.parse(String(reply));
}

function openEmptySqliteFile(relativePath: string): Promise<unknown> {
  const path = join(dataDirectory, relativePath);
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, '');
  const parameters = { engine: 'sqlite', path };
  return sendRequest('/driver/first', { command: { method: 'connect', parameters } });
}

test('a page of another origin is refused', async () => {
  await expect(openSocket('/driver/first', 'http://localhost:3000')).rejects.toThrow('401');
});

test('an install name that is not a plain word is refused', async () => {
  await expect(openSocket('/storage/first/second')).rejects.toThrow('401');
});

test('a stored value is there for the next page', async () => {
  await sendRequest('/storage/first', { method: 'setValue', parameters: ['theme', 'dark'] });

  const reply = await sendRequest('/storage/first', { method: 'listValues', parameters: [] });

  expect(reply).toEqual({ id: 1, result: [['theme', 'dark']] });
});

test('installs do not share stored values', async () => {
  await sendRequest('/storage/first', { method: 'setValue', parameters: ['theme', 'dark'] });

  const reply = await sendRequest('/storage/second', { method: 'listValues', parameters: [] });

  expect(reply).toEqual({ id: 1, result: [] });
});

test('a file outside the install is not written', async () => {
  const location = { directory: 'cache', path: '../../outside.txt' };

  const reply = await sendRequest('/storage/first', { method: 'writeText', parameters: [location, 'text'] });

  expect(reply).toEqual({
    id: 1,
    errorMessage: 'location must be inside the sandbox, received cache/../../outside.txt',
  });
});

test('the driver opens a SQLite file inside the install', async () => {
  expect(await openEmptySqliteFile('first/inside.db')).toMatchObject({ type: 'reply', reply: { method: 'connect' } });
});

test('the driver does not open a SQLite file outside the install', async () => {
  expect(await openEmptySqliteFile('outside.db')).toMatchObject({ type: 'error', error: { code: 'fileNotFound' } });
});

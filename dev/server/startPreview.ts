import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';
import { isPortFree } from '../../test/servers/process/findFreePort';
import { registerCleanup } from '../../test/setup/registerCleanup';
import { waitUntil } from '../../test/setup/waitUntil';
import { DEV_SERVER_PORT_OFFSET } from '../devServerProtocol';
import { DATA_DIRECTORY } from './openInstall';
import { startDevServer } from './startDevServer';

const FIRST_PORT = 8090;
const START_TIMEOUT_MS = 180_000;

async function findPreviewPort(port = FIRST_PORT): Promise<number> {
  const isFree = (await isPortFree(port)) && (await isPortFree(port + DEV_SERVER_PORT_OFFSET));
  return isFree ? port : findPreviewPort(port + 1);
}

/** Returns the page's HTML once Metro serves it. */
async function startMetro(origin: string, port: number, isProduction: boolean): Promise<string> {
  const expoArguments = ['start', resolve(__dirname, '..'), '--web', '--localhost', '--port', String(port)];
  const metro = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), ...expoArguments, ...(isProduction ? ['--no-dev'] : [])],
    {
      // The --offline flag would make Metro listen on every interface.
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none' },
      stdio: ['ignore', 'inherit', 'inherit'],
    },
  );
  const exit = once(metro, 'exit');
  registerCleanup(() => metro.kill() && exit);

  await waitUntil(() => {
    if (metro.exitCode !== null) throw new Error(`expo start exited with status ${metro.exitCode}`);
    return fetch(origin).then(
      ({ ok }) => ok,
      () => false,
    );
  }, START_TIMEOUT_MS);
  return (await fetch(origin)).text();
}

/** Serves the browser preview until cleanup, and returns its address once the first bundle is built. */
export async function startPreview({ isProduction }: { isProduction: boolean }): Promise<string> {
  const port = await findPreviewPort();
  const origin = `http://localhost:${port}`;
  await startDevServer({ port: port + DEV_SERVER_PORT_OFFSET, previewOrigin: origin, dataDirectory: DATA_DIRECTORY });

  const html = await startMetro(origin, port, isProduction);
  const [, bundlePath = ''] = /<script src="([^"]+)"/.exec(html) ?? [];
  await (await fetch(new URL(bundlePath, origin))).arrayBuffer();
  return origin;
}

import { once } from 'node:events';
import { join } from 'node:path';
import { type VerifyClientCallbackSync, WebSocketServer } from 'ws';
import { registerCleanup } from '../../test/setup/registerCleanup';
import { openInstall } from './openInstall';
import { serveDriver } from './serveDriver';
import { serveStorage } from './serveStorage';

const PATH_PATTERN = /^\/(driver|storage)\/([\w-]+)$/;

interface DevServerOptions {
  port: number;
  previewOrigin: string;
  dataDirectory: string;
}

/** Serves the driver and the stored data on loopback until cleanup. */
export async function startDevServer({ port, previewOrigin, dataDirectory }: DevServerOptions): Promise<void> {
  // A browser lets any site open a WebSocket to loopback, so the origin check is what keeps other sites out.
  const verifyClient: VerifyClientCallbackSync = ({ origin, req }) =>
    origin === previewOrigin && PATH_PATTERN.test(req.url ?? '');
  const server = new WebSocketServer({ host: '127.0.0.1', port, verifyClient, maxPayload: 0 });

  server.on('connection', (socket, request) => {
    const [, channel, installName = ''] = PATH_PATTERN.exec(request.url ?? '') ?? [];
    const serveChannel = channel === 'driver' ? serveDriver : serveStorage;
    socket.on('error', console.error);
    try {
      serveChannel(socket, openInstall(join(dataDirectory, installName)));
    } catch (error) {
      console.error(error);
      socket.close();
    }
  });

  await once(server, 'listening');
  registerCleanup(() => {
    for (const socket of server.clients) socket.terminate();
    return new Promise((resolve) => server.close(resolve));
  });
}

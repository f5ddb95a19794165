import { type Channel, DEV_SERVER_PORT_OFFSET } from '../devServerProtocol';

/** Connects to the dev server. `?install=<name>` in the page's address selects a separate set of stored data. */
export function openChannel(channel: Channel): Promise<WebSocket> {
  const installName = new URLSearchParams(location.search).get('install') ?? 'default';
  const socket = new WebSocket(
    `ws://127.0.0.1:${Number(location.port) + DEV_SERVER_PORT_OFFSET}/${channel}/${installName}`,
  );
  return new Promise((resolve, reject) => {
    socket.addEventListener('open', () => resolve(socket));
    socket.addEventListener('error', () => reject(new Error(`dev server refused the connection to ${socket.url}`)));
  });
}

import type { DriverTransport } from '../../modules/database-driver/src';
import { openChannel } from './openChannel';

/** Returns the transport to a driver process that the dev server runs for this page. */
export async function connectDriverTransport(): Promise<DriverTransport> {
  const socket = await openChannel('driver');
  return {
    send: (request) => socket.send(request),
    subscribe: (listener) => socket.addEventListener('message', (event: MessageEvent<string>) => listener(event.data)),
  };
}

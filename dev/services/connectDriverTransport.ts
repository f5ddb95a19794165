import type { DriverTransport } from '../../modules/database-driver/src';
import { openChannel } from './openChannel';

/** Returns the transport to a driver process that the dev server runs for this page. */
export async function connectDriverTransport(): Promise<DriverTransport> {
  const socket = await openChannel('driver');
  return {
    send: (request) => socket.send(request),
    subscribe(listener) {
      const handleMessage = (event: MessageEvent<string>): void => listener(event.data);
      socket.addEventListener('message', handleMessage);
      return () => socket.removeEventListener('message', handleMessage);
    },
  };
}

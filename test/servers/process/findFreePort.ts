import { randomInt } from 'node:crypto';
import { createServer } from 'node:net';
import { LOOPBACK_HOST } from '../TestServer';

/** Below the ephemeral range, so that no outgoing connection takes the port of a server while it is stopped. */
const PORT_RANGE = [20_000, 32_000] as const;

export function isPortFree(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const server = createServer().once('error', () => resolve(false));
    server.listen(port, LOOPBACK_HOST, () => server.close(() => resolve(true)));
  });
}

export async function findFreePort(): Promise<number> {
  const port = randomInt(...PORT_RANGE);
  return (await isPortFree(port)) ? port : findFreePort();
}

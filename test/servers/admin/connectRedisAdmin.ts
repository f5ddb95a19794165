import { Redis } from 'ioredis';
import { registerCleanup } from '../../setup/registerCleanup';
import type { DatabaseLogin } from '../TestServer';

export interface RedisAdmin {
  /** Returns the reply with its strings decoded as UTF-8, and rejects on an error reply. */
  runCommand(name: string, ...commandArguments: (string | number | Buffer)[]): Promise<unknown>;
}

export function connectRedisAdmin({ host, port, database, username, password }: DatabaseLogin): RedisAdmin {
  const client = new Redis({
    host,
    port,
    username,
    password,
    db: Number(database),
    lazyConnect: true,
    enableReadyCheck: false,
    disconnectTimeout: 0,
  });
  // The client reconnects by itself, and a command that cannot be delivered rejects.
  client.on('error', () => undefined);
  registerCleanup(() => client.disconnect());
  return { runCommand: (name, ...commandArguments) => client.call(name, commandArguments) };
}

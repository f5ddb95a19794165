import { Client } from 'pg';
import { registerCleanup } from '../../setup/registerCleanup';
import type { DatabaseLogin } from '../TestServer';
import { createSqlAdmin, type SqlAdmin } from './SqlAdmin';

/** Keeps one session, so a transaction can span calls, and opens another after the server has ended it. */
export function connectPostgresqlAdmin({ host, port, database, username, password }: DatabaseLogin): SqlAdmin {
  const types = { getTypeParser: () => (text: unknown) => text };
  let connection: Promise<Client> | undefined;

  async function connect(): Promise<Client> {
    const client = new Client({ host, port, database, user: username, password, types, ssl: false });
    const forgetConnection = (): void => (connection = undefined);
    client.on('error', forgetConnection).on('end', forgetConnection);
    await client.connect();
    return client;
  }

  registerCleanup(async () => (await connection)?.end());
  return createSqlAdmin(async (text) => {
    const client = await (connection ??= connect());
    const results = [await client.query({ text, rowMode: 'array' })].flat();
    return results.at(-1)?.rows ?? [];
  });
}

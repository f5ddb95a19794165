import { type Db, MongoClient } from 'mongodb';
import { registerCleanup } from '../../setup/registerCleanup';
import type { DatabaseLogin } from '../TestServer';

export function connectMongodbAdmin({ host, port, database, username, password }: DatabaseLogin): Db {
  const client = new MongoClient(`mongodb://${host}:${port}`, { auth: { username, password }, directConnection: true });
  registerCleanup(() => client.close());
  return client.db(database);
}

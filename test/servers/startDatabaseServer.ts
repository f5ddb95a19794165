import { mongodbServer } from './databases/mongodbServer';
import { mariadbServer, mysqlServer } from './databases/mysqlServers';
import { postgresqlServer } from './databases/postgresqlServer';
import { redisServer } from './databases/redisServer';
import type { ServerEngine } from './engines';
import { findFreePort } from './process/findFreePort';
import { startServer } from './process/startServer';
import {
  DATABASE_USERNAME,
  type DatabaseServerInfo,
  type DatabaseServerOptions,
  type ServerControls,
  TEST_PASSWORD,
} from './TestServer';

export type DatabaseServer<Engine extends ServerEngine = ServerEngine> = DatabaseServerInfo<Engine> &
  ServerControls<DatabaseServerOptions>;

const ENGINE_SERVERS = {
  postgresql: { definition: postgresqlServer, database: 'postgres' },
  mysql: { definition: mysqlServer, database: 'mysql' },
  mariadb: { definition: mariadbServer, database: 'mysql' },
  mongodb: { definition: mongodbServer, database: 'admin' },
  redis: { definition: redisServer, database: '0' },
};

/** Starts an empty server that requires a password and stops at cleanup. */
export async function startDatabaseServer<Engine extends ServerEngine>(
  engine: Engine,
  options: DatabaseServerOptions = {},
): Promise<DatabaseServer<Engine>> {
  const { definition, database } = ENGINE_SERVERS[engine];
  const tlsPort = engine === 'redis' ? await findFreePort() : undefined;
  const serverOptions = { ...options, tlsPort };
  const server = await startServer<DatabaseServerOptions>(definition, serverOptions);
  return {
    ...server,
    engine,
    database,
    username: DATABASE_USERNAME,
    password: TEST_PASSWORD,
    tlsPort: tlsPort ?? server.port,
  };
}

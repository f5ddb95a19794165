import { randomBytes } from 'node:crypto';
import type { Db } from 'mongodb';
import type { DatabaseEngine } from '../../src/storage/Profile';
import { createSqliteDatabase, type SqliteTestDatabase } from '../setup/createSqliteDatabase';
import { registerCleanup } from '../setup/registerCleanup';
import { connectMongodbAdmin } from './admin/connectMongodbAdmin';
import { connectMysqlAdmin } from './admin/connectMysqlAdmin';
import { connectPostgresqlAdmin } from './admin/connectPostgresqlAdmin';
import { connectRedisAdmin, type RedisAdmin } from './admin/connectRedisAdmin';
import type { SqlAdmin } from './admin/SqlAdmin';
import type { ServerEngine } from './engines';
import { getSharedServers } from './getSharedServers';
import { startDatabaseServer } from './startDatabaseServer';
import type { DatabaseLogin, Login } from './TestServer';

interface TestDatabases {
  postgresql: DatabaseLogin<'postgresql'> & SqlAdmin;
  mysql: DatabaseLogin<'mysql'> & SqlAdmin;
  mariadb: DatabaseLogin<'mariadb'> & SqlAdmin;
  sqlite: SqliteTestDatabase;
  mongodb: DatabaseLogin<'mongodb'> & { admin: Db };
  redis: DatabaseLogin<'redis'> & RedisAdmin;
}

export type TestDatabase<Engine extends DatabaseEngine = DatabaseEngine> = TestDatabases[Engine];

interface TestDatabaseOptions {
  /** A server that the test started itself, and that takes the database with it. The default is the shared one. */
  server?: Login;
  name?: string;
}

function getLogin<Engine extends ServerEngine>(engine: Engine, options: TestDatabaseOptions): DatabaseLogin<Engine> {
  const { host, port, username, password } = options.server ?? getSharedServers()[engine];
  return { engine, host, port, username, password, database: options.name ?? `test_${randomBytes(6).toString('hex')}` };
}

async function createPostgresqlDatabase(options: TestDatabaseOptions): Promise<TestDatabase<'postgresql'>> {
  const login = getLogin('postgresql', options);
  const serverAdmin = connectPostgresqlAdmin({ ...login, database: 'postgres' });
  await serverAdmin.runSql(`CREATE DATABASE ${login.database}`);
  if (!options.server) registerCleanup(() => serverAdmin.runSql(`DROP DATABASE IF EXISTS ${login.database} (FORCE)`));
  return { ...login, ...connectPostgresqlAdmin(login) };
}

async function dropMysqlDatabase(serverAdmin: SqlAdmin, name: string): Promise<void> {
  // An open transaction would block the drop. KILL fails for a session that has ended in the meantime.
  const sessions = await serverAdmin.runSql(`SELECT id FROM information_schema.processlist WHERE db = '${name}'`);
  await Promise.allSettled(sessions.map(([id]) => serverAdmin.runSql(`KILL ${id}`)));
  await serverAdmin.runSql('SET foreign_key_checks = 0', `DROP DATABASE IF EXISTS ${name}`);
}

async function createMysqlDatabase<Engine extends 'mysql' | 'mariadb'>(
  engine: Engine,
  options: TestDatabaseOptions,
): Promise<DatabaseLogin<Engine> & SqlAdmin> {
  const login = getLogin(engine, options);
  const serverAdmin = connectMysqlAdmin({ ...login, database: 'mysql' });
  await serverAdmin.runSql(`CREATE DATABASE ${login.database}`);
  if (!options.server) registerCleanup(() => dropMysqlDatabase(serverAdmin, login.database));
  return { ...login, ...connectMysqlAdmin(login) };
}

async function createMongodbDatabase(options: TestDatabaseOptions): Promise<TestDatabase<'mongodb'>> {
  const login = getLogin('mongodb', options);
  const admin = connectMongodbAdmin(login);
  if (!options.server) registerCleanup(() => admin.dropDatabase());
  return { ...login, admin };
}

/** Redis starts in milliseconds, so each test gets a whole server, with its own users and statistics. */
async function createRedisDatabase({ server, name = '0' }: TestDatabaseOptions): Promise<TestDatabase<'redis'>> {
  const login = getLogin('redis', { server: server ?? (await startDatabaseServer('redis')), name });
  return { ...login, ...connectRedisAdmin(login) };
}

const DATABASE_FACTORIES: {
  [Engine in DatabaseEngine]: (options: TestDatabaseOptions) => Promise<TestDatabase<Engine>>;
} = {
  postgresql: createPostgresqlDatabase,
  mysql: (options) => createMysqlDatabase('mysql', options),
  mariadb: (options) => createMysqlDatabase('mariadb', options),
  sqlite: () => createSqliteDatabase(),
  mongodb: createMongodbDatabase,
  redis: createRedisDatabase,
};

/**
 * Creates an empty database that is dropped at cleanup. On a server engine its admin connection uses an independent
 * client library, so an assertion through it does not rely on the driver under test.
 */
export function createTestDatabase<Engine extends DatabaseEngine>(
  engine: Engine,
  options: TestDatabaseOptions = {},
): Promise<TestDatabase<Engine>> {
  return DATABASE_FACTORIES[engine](options);
}

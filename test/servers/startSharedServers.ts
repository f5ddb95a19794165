import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createTemporaryDirectory } from '../setup/createTemporaryDirectory';
import { createCertificate, createCertificateAuthority, type TestCertificate } from './certificates';
import { createTestDatabase } from './createTestDatabase';
import { findMysqlServer } from './databases/mysqlServers';
import { SERVER_ENGINES, type ServerEngine } from './engines';
import { findProgram } from './process/findProgram';
import { seedShop } from './shop/seedShop';
import { startDatabaseServer } from './startDatabaseServer';
import { startOpenssh } from './startOpenssh';
import type { DatabaseServerInfo } from './TestServer';

const REQUIRED_PROGRAMS = ['postgres', 'mariadbd', 'mongod', 'redis-server', 'pgbouncer', 'sshd', 'dropbear'];

async function startShopServer(engine: ServerEngine, certificate: TestCertificate): Promise<DatabaseServerInfo> {
  const server = await startDatabaseServer(engine, { certificate });
  const shop = await createTestDatabase(engine, { server, name: engine === 'redis' ? '0' : 'shop' });
  await seedShop(shop);
  return { ...server, database: shop.database };
}

/**
 * Starts the servers that `getSharedServers` returns, here and in child processes, and stops them at cleanup.
 * Does nothing when TEST_SERVERS_MANIFEST already names a running set.
 */
export async function startSharedServers(): Promise<void> {
  if (process.env.TEST_SERVERS_MANIFEST) return;
  findMysqlServer();
  REQUIRED_PROGRAMS.forEach((name) => findProgram(name));

  const authority = await createCertificateAuthority();
  const certificate = await createCertificate({ authority });
  const [openssh, ...databaseServers] = await Promise.all([
    startOpenssh(),
    ...SERVER_ENGINES.map((engine) => startShopServer(engine, certificate)),
  ]);

  const serversByEngine = Object.fromEntries(databaseServers.map((server) => [server.engine, server]));
  const manifestPath = join(createTemporaryDirectory(), 'servers.json');
  await writeFile(manifestPath, JSON.stringify({ ...serversByEngine, openssh, authority, certificate }, null, 2));
  process.env.TEST_SERVERS_MANIFEST = manifestPath;
}

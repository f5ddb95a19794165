import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { findProgram } from './process/findProgram';
import { type ServerDefinition, startServer } from './process/startServer';
import { grantToUnprivilegedUser, UNPRIVILEGED_USER } from './process/unprivilegedUser';
import { type DatabaseLogin, LOOPBACK_HOST } from './TestServer';

const pgbouncerServer: ServerDefinition<DatabaseLogin> = {
  async prepareCommand({ directory, port }, target) {
    const configuration = `[databases]
* = host=${target.host} port=${target.port}
[pgbouncer]
listen_addr = ${LOOPBACK_HOST}
listen_port = ${port}
unix_socket_dir =
auth_type = scram-sha-256
auth_file = users.txt
pool_mode = transaction
default_pool_size = 1
`;
    await writeFile(join(directory, 'pgbouncer.ini'), configuration);
    await writeFile(join(directory, 'users.txt'), `"${target.username}" "${target.password}"\n`);
    await grantToUnprivilegedUser(directory);
    return {
      programPath: findProgram('pgbouncer'),
      programArguments: ['pgbouncer.ini'],
      readyPattern: /process up/,
      user: UNPRIVILEGED_USER,
      // Since 1.23 PgBouncer answers SIGTERM by waiting for its clients to disconnect.
      stopSignal: 'KILL',
    };
  },
};

/** Puts a transaction pool of one server connection in front of `target`, and returns the login through the pool. */
export async function startPgbouncer(target: DatabaseLogin<'postgresql'>): Promise<DatabaseLogin<'postgresql'>> {
  const { engine, database, username, password } = target;
  const { host, port } = await startServer(pgbouncerServer, target);
  return { engine, host, port, database, username, password };
}

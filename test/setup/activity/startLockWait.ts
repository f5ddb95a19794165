import { connectMysqlAdmin } from '../../servers/admin/connectMysqlAdmin';
import { connectPostgresqlAdmin } from '../../servers/admin/connectPostgresqlAdmin';
import type { SqlAdmin } from '../../servers/admin/SqlAdmin';
import type { SqlServerEngine } from '../../servers/engines';
import type { DatabaseLogin } from '../../servers/TestServer';
import { registerCleanup } from '../registerCleanup';

interface SqlClient extends SqlAdmin {
  id: string;
  /** Never rejects, so that the statement can run unattended. */
  trySql(sql: string): Promise<'succeeded' | 'failed'>;
}

/** Opens another application's connection, which is ended on the server at cleanup, whatever it is running. */
export async function connectSqlClient(database: DatabaseLogin<SqlServerEngine> & SqlAdmin): Promise<SqlClient> {
  const isPostgresql = database.engine === 'postgresql';
  const { runSql } = isPostgresql ? connectPostgresqlAdmin(database) : connectMysqlAdmin(database);
  const id = String(await runSql(isPostgresql ? 'SELECT pg_backend_pid()' : 'SELECT CONNECTION_ID()'));
  const killSql = isPostgresql ? `SELECT pg_terminate_backend(${id})` : `KILL ${id}`;
  registerCleanup(() => Promise.allSettled([database.runSql(killSql)]));
  const trySql: SqlClient['trySql'] = (sql) =>
    runSql(sql).then(
      () => 'succeeded',
      () => 'failed',
    );
  return { id, runSql, trySql };
}

export const WAITING_SQL = 'UPDATE accounts SET balance = 2 WHERE id = 1';

/** Makes one connection wait for a row that another has updated and not committed. */
export async function startLockWait(database: DatabaseLogin<SqlServerEngine> & SqlAdmin) {
  await database.runSql('CREATE TABLE accounts(id INT PRIMARY KEY, balance INT)', 'INSERT INTO accounts VALUES (1, 0)');
  const [blocker, waiter] = await Promise.all([connectSqlClient(database), connectSqlClient(database)]);
  await blocker.runSql('BEGIN', 'UPDATE accounts SET balance = 1 WHERE id = 1');
  return { blocker, waiter, waitingUpdate: waiter.trySql(WAITING_SQL) };
}

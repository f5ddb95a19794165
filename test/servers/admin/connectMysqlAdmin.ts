import { createPool } from 'mysql2/promise';
import { registerCleanup } from '../../setup/registerCleanup';
import type { DatabaseLogin } from '../TestServer';
import { createSqlAdmin, type SqlAdmin, type TextRow } from './SqlAdmin';

/** Keeps one session, so a transaction can span calls, and opens another after the server has ended it. */
export function connectMysqlAdmin({ host, port, database, username, password }: DatabaseLogin): SqlAdmin {
  const pool = createPool({
    host,
    port,
    database,
    user: username,
    password,
    allowPublicKeyRetrieval: true,
    connectionLimit: 1,
    multipleStatements: true,
    rowsAsArray: true,
    typeCast: (field) => field.string('utf8'),
  });

  registerCleanup(() => pool.end());
  return createSqlAdmin(async (sql) => {
    const [result, fields] = await pool.query(sql);
    // For text with several statements, both values hold one entry a statement.
    const isScript = fields !== undefined && fields[0]?.name === undefined;
    const lastResult: unknown = isScript ? (result as unknown[]).at(-1) : result;
    return Array.isArray(lastResult) ? (lastResult as TextRow[]) : [];
  });
}

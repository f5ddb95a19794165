import { existsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Cell } from '../../modules/database-driver/src';
import { createSqlAdmin, type SqlAdmin } from '../servers/admin/SqlAdmin';
import { createTemporaryDirectory } from './createTemporaryDirectory';
import { createTestDriver } from './createTestDriver';

export interface SqliteTestDatabase extends SqlAdmin {
  engine: 'sqlite';
  path: string;
}

function formatCell(cell: Cell): string | null {
  if (cell === null || typeof cell === 'string') return cell;
  if ('bytes' in cell) return Buffer.from(cell.bytes, 'base64').toString('hex');
  return 'integer' in cell ? cell.integer : cell.real;
}

/** Creates or opens the file at `path`, with an admin connection in a driver process of its own. Needs no server. */
export async function createSqliteDatabase(
  path = join(createTemporaryDirectory(), 'test.db'),
): Promise<SqliteTestDatabase> {
  if (!existsSync(path)) writeFileSync(path, '');
  const driver = createTestDriver();
  const { connectionId } = await driver.connect({ engine: 'sqlite', path });
  const admin = createSqlAdmin(async (sql) => {
    const { results, errors } = await driver.query(connectionId, [{ sql }]);
    if (errors[0]) throw errors[0];
    return results.at(-1)?.rows.map((row) => row.map(formatCell)) ?? [];
  });
  return { ...admin, engine: 'sqlite', path };
}

import { AppError } from '../errors/AppError';
import type { SqliteProfile } from '../storage/Profile';
import type { OpenConnection } from './ManagedConnection';
import type { SessionContext } from './SessionContext';

export async function connectToSqlite(
  { driver, files }: Pick<SessionContext, 'driver' | 'files'>,
  { sqlitePath, isReadOnly }: Pick<SqliteProfile, 'sqlitePath' | 'isReadOnly'>,
): Promise<OpenConnection> {
  if (sqlitePath === null) throw new AppError('sqliteFileMissing', 'sqlitePath is null');
  const startTime = Date.now();
  const path = files.getAbsolutePath({ directory: 'documents', path: sqlitePath });
  const info = await driver.connect({ engine: 'sqlite', path, isReadOnly });
  return { ...info, latencyMs: Date.now() - startTime, close: () => driver.close(info.connectionId) };
}

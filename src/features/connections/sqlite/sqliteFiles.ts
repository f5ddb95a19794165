import { readRecords } from '../../../engines/sql/catalog/queryRecords';
import { runStatement, type SqlExecutor } from '../../../engines/sql/SqlExecutor';
import { AppError } from '../../../errors/AppError';
import { copyPickedDocument } from '../../../services/copyPickedDocument';
import { createSharedFile } from '../../../services/createSharedFile';
import type { FileLocation } from '../../../services/FileStore';
import { sanitizeFileName } from '../../../services/sanitizeFileName';
import { connectToSqlite } from '../../../sessions/connectToSqlite';
import type { ProfileContext } from '../ProfileContext';
import { createStagedPath, getSqliteDirectory, getSqliteFileName, getSqliteLocation } from './sqlitePaths';

async function runOnDatabase(
  context: ProfileContext,
  sqlitePath: string,
  task: (executor: SqlExecutor) => Promise<unknown>,
): Promise<void> {
  const connection = await connectToSqlite(context, { sqlitePath, isReadOnly: false });
  try {
    await task({ query: (statements) => context.driver.query(connection.connectionId, statements) });
  } finally {
    await connection.close();
  }
}

/** Returns the staged path that `writeFile` filled, and leaves nothing behind when it fails. */
async function stageFile(
  context: ProfileContext,
  fileName: string,
  writeFile: (sqlitePath: string) => Promise<void>,
): Promise<string> {
  const sqlitePath = createStagedPath(context.createUuid(), sanitizeFileName(fileName));
  try {
    await writeFile(sqlitePath);
    return sqlitePath;
  } catch (error) {
    await context.files.delete(getSqliteDirectory(sqlitePath));
    throw error;
  }
}

/** Copies the file after moving its write-ahead log into it, and keeps writers out meanwhile. */
function copyDatabase(context: ProfileContext, sqlitePath: string, destination: FileLocation): Promise<void> {
  return runOnDatabase(context, sqlitePath, async (executor) => {
    const checkpoint = await runStatement(executor, { sql: 'PRAGMA wal_checkpoint(TRUNCATE)' });
    if (readRecords(checkpoint).some((record) => record.getBoolean('busy'))) {
      throw new AppError('editorBusy', `another connection blocks the checkpoint of ${sqlitePath}`);
    }
    await runStatement(executor, { sql: 'BEGIN IMMEDIATE' });
    await context.files.copy(getSqliteLocation(sqlitePath), destination);
  });
}

/** Copies a picked file into the app and checks that SQLite reads it. Returns null when the user cancels. */
export async function stagePickedSqliteFile(context: ProfileContext): Promise<string | null> {
  const document = await context.documentPicker.pickDocument();
  if (!document) return null;
  return stageFile(context, document.name, async (sqlitePath) => {
    await copyPickedDocument(context.files, document, getSqliteLocation(sqlitePath));
    await runOnDatabase(context, sqlitePath, (executor) =>
      runStatement(executor, { sql: 'SELECT count(*) FROM sqlite_schema' }),
    );
  });
}

export function stageNewSqliteFile(context: ProfileContext, name: string): Promise<string> {
  const fileName = /\.(?:db3?|sqlite3?)$/i.test(name) ? name : `${name}.sqlite`;
  return stageFile(context, fileName, async (sqlitePath) => {
    await context.files.writeText(getSqliteLocation(sqlitePath), '');
    // Writes the header, by which other apps recognize the file.
    await runOnDatabase(context, sqlitePath, (executor) => runStatement(executor, { sql: 'PRAGMA user_version = 0' }));
  });
}

export function stageSqliteCopy(context: ProfileContext, sourcePath: string): Promise<string> {
  return stageFile(context, getSqliteFileName(sourcePath), (sqlitePath) =>
    copyDatabase(context, sourcePath, getSqliteLocation(sqlitePath)),
  );
}

export async function shareSqliteFile(context: ProfileContext, sqlitePath: string): Promise<void> {
  const location = await createSharedFile(context.files, 'databases', getSqliteFileName(sqlitePath), (destination) =>
    copyDatabase(context, sqlitePath, destination),
  );
  await context.shareSheet.shareFile(location, 'application/vnd.sqlite3');
}

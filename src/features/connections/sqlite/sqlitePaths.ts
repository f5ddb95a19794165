import type { FileLocation } from '../../../services/FileStore';

/** Each database has a directory of its own, so it keeps its file name and its journal files are deleted with it. */
export function createSqlitePath(directoryName: string, fileName: string): string {
  return `databases/${directoryName}/${fileName}`;
}

export function getSqliteFileName(sqlitePath: string): string {
  return sqlitePath.slice(sqlitePath.lastIndexOf('/') + 1);
}

export function getSqliteDirectory(sqlitePath: string): FileLocation {
  return { directory: 'documents', path: sqlitePath.slice(0, sqlitePath.lastIndexOf('/')) };
}

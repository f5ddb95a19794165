import type { FileLocation } from '../../../services/FileStore';

/** Holds the files of profiles that are not saved yet. It is emptied whenever the profile editor closes. */
export const STAGING_DIRECTORY: FileLocation = { directory: 'documents', path: 'staged-databases' };

/** Each database has a directory of its own, so it keeps its file name and its journal files are deleted with it. */
export function createSqlitePath(directoryName: string, fileName: string): string {
  return `databases/${directoryName}/${fileName}`;
}

export function createStagedPath(directoryName: string, fileName: string): string {
  return `${STAGING_DIRECTORY.path}/${directoryName}/${fileName}`;
}

export function isStagedPath(sqlitePath: string): boolean {
  return sqlitePath.startsWith(`${STAGING_DIRECTORY.path}/`);
}

export function getSqliteFileName(sqlitePath: string): string {
  return sqlitePath.slice(sqlitePath.lastIndexOf('/') + 1);
}

export function getSqliteLocation(sqlitePath: string): FileLocation {
  return { directory: 'documents', path: sqlitePath };
}

export function getSqliteDirectory(sqlitePath: string): FileLocation {
  return getSqliteLocation(sqlitePath.replace(/\/[^/]*$/, ''));
}

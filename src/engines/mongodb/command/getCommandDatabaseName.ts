import type { JsonObject } from '../json/JsonValue';
import { ADMIN_DATABASE_NAME } from '../MongodbExecutor';
import { getCommandName } from './parseCommand';

/** The database that MongoDB's own clients use when none is selected. */
export const DEFAULT_DATABASE_NAME = 'test';

/** The server refuses these in any other database. */
const ADMIN_COMMAND_NAMES = new Set(
  `bulkWrite currentOp getCmdLineOpts getDefaultRWConcern getLog getParameter killOp listDatabases listShards lockInfo
  renameCollection replSetGetConfig replSetGetStatus top`.split(/\s+/),
);

export function getCommandDatabaseName(command: JsonObject, selectedDatabaseName: string): string {
  if (ADMIN_COMMAND_NAMES.has(getCommandName(command))) return ADMIN_DATABASE_NAME;
  return selectedDatabaseName || DEFAULT_DATABASE_NAME;
}

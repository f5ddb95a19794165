import { AppError } from '../../../errors/AppError';
import type { JsonObject, JsonValue } from '../json/JsonValue';
import { getCommandName, parseCommand } from './parseCommand';

/** Command names are case-sensitive. The lowercase entries are the server's own aliases. */
const READ_COMMAND_NAMES = new Set(
  `buildInfo buildinfo collStats collstats connPoolStats connectionStatus count currentOp dataSize dbStats dbstats
  distinct find getCmdLineOpts getDefaultRWConcern getLog getParameter hello hostInfo isMaster ismaster listCollections
  listCommands listDatabases listIndexes listShards lockInfo ping replSetGetConfig replSetGetStatus
  rolesInfo serverStatus top usersInfo whatsmyuri`.split(/\s+/),
);

/** Searches nested pipelines too. */
export function hasOutputStage(pipeline: JsonValue | undefined): boolean {
  if (Array.isArray(pipeline)) return pipeline.some(hasOutputStage);
  if (!(pipeline instanceof Map)) return false;
  return pipeline.has('$out') || pipeline.has('$merge') || Array.from(pipeline.values()).some(hasOutputStage);
}

/** A command that is not known to be a read counts as a write. */
export function isReadOnlyCommand(command: JsonObject): boolean {
  const name = getCommandName(command);
  if (name === 'aggregate') return !hasOutputStage(command.get('pipeline'));
  if (name !== 'explain') return READ_COMMAND_NAMES.has(name);
  const explainedCommand = command.get('explain');
  return explainedCommand instanceof Map && isReadOnlyCommand(explainedCommand);
}

/** Returns false for text that is not a command. */
export function isReadOnlyCommandText(text: string): boolean {
  try {
    return isReadOnlyCommand(parseCommand(text));
  } catch {
    return false;
  }
}

export function assertReadOnlyMongodbCommand(text: string): void {
  const command = parseCommand(text);
  if (!isReadOnlyCommand(command)) {
    throw new AppError('readOnlyProfile', `command ${getCommandName(command)} is not classified as a read`);
  }
}

import { findNumber } from '../json/BsonType';
import { findValue, type JsonObject, type JsonValue, listElements } from '../json/JsonValue';
import { hasOutputStage } from './isReadOnlyCommand';
import { getCommandName } from './parseCommand';

export type CommandRisk = 'drop' | 'deleteAll' | 'updateAll' | 'overwrite' | 'interrupt';

const RISKS_BY_COMMAND_NAME = new Map<string, CommandRisk>([
  ['applyOps', 'overwrite'],
  ['convertToCapped', 'overwrite'],
  ['deleteIndexes', 'drop'],
  ['dropConnections', 'interrupt'],
  ['emptycapped', 'deleteAll'],
  ['killAllSessions', 'interrupt'],
  ['killAllSessionsByPattern', 'interrupt'],
  ['replSetReconfig', 'interrupt'],
  ['replSetStepDown', 'interrupt'],
  ['shutdown', 'interrupt'],
]);

function isEmptyFilter(filter: JsonValue | undefined): boolean {
  return filter instanceof Map && filter.size === 0;
}

function affectsEveryDocument(operation: JsonValue): boolean {
  const isMultiple = findValue(operation, 'multi') === true || findNumber(operation, 'limit') === 0;
  return isMultiple && isEmptyFilter(findValue(operation, 'q') ?? findValue(operation, 'filter'));
}

/** Returns why a command needs a confirmation, or null. */
export function findCommandRisk(command: JsonObject): CommandRisk | null {
  const name = getCommandName(command);
  switch (name) {
    case 'delete':
      return listElements(command, 'deletes').some(affectsEveryDocument) ? 'deleteAll' : null;
    case 'update':
      return listElements(command, 'updates').some(affectsEveryDocument) ? 'updateAll' : null;
    case 'bulkWrite':
      return listElements(command, 'ops').some(affectsEveryDocument) ? 'overwrite' : null;
    case 'aggregate':
      return hasOutputStage(command.get('pipeline')) ? 'overwrite' : null;
    case 'mapReduce':
    case 'mapreduce':
      return findValue(command, 'out', 'inline') === undefined ? 'overwrite' : null;
    case 'renameCollection':
      return command.get('dropTarget') ? 'overwrite' : null;
    case 'fsync':
      return command.get('lock') ? 'interrupt' : null;
    default:
      return RISKS_BY_COMMAND_NAME.get(name) ?? (name.startsWith('drop') ? 'drop' : null);
  }
}

import { DriverError } from '../../../modules/database-driver/src';
import { truncateText } from '../../encoding/truncateText';
import {
  type Activity,
  type ActivitySource,
  MAX_OPERATION_TEXT_LENGTH,
  type MissingPrivilege,
  type Operation,
} from '../activity/Activity';
import { findNumber } from './json/BsonType';
import type { JsonInput } from './json/formatExactJson';
import { formatReadableJson } from './json/formatReadableJson';
import { findString, type JsonObject } from './json/JsonValue';
import { ADMIN_DATABASE_NAME, type MongodbExecutor, runCommand } from './MongodbExecutor';

const UNAUTHORIZED_ERROR = '13';
const OWN_REQUEST_COMMENT = 'database-ssh-workbench:activity';

/** Drivers add these to every command. */
const SESSION_FIELD_NAMES = new Set(['lsid', '$clusterTime', '$db', '$readPreference']);

/** Leaves out the server's own threads, the drivers' monitors, and requests for this list. */
const CLIENT_OPERATION_FILTER = {
  $or: [{ client: { $exists: true } }, { client_s: { $exists: true } }],
  $nor: ['hello', 'isMaster', 'ismaster'].map((name) => ({ [`command.${name}`]: { $exists: true } })),
  'command.comment': { $ne: OWN_REQUEST_COMMENT },
};

/** These make up most of the reply. Excluding all of `metrics` would also exclude `mem`. */
const EXCLUDED_STATUS_SECTIONS = {
  metrics: { commands: false, aggStageCounters: false, operatorCounters: false, query: false, repl: false },
  wiredTiger: 0,
  locks: 0,
  tcmalloc: 0,
  repl: 0,
  shardingStatistics: 0,
};

async function runAdminCommand(executor: MongodbExecutor, command: JsonInput): Promise<JsonObject[]> {
  return (await runCommand({ executor, name: ADMIN_DATABASE_NAME }, command)).documents;
}

function ignoreUnauthorized(error: unknown): null {
  if (error instanceof DriverError && error.engineCode === UNAUTHORIZED_ERROR) return null;
  throw error;
}

function listCurrentOperations(executor: MongodbExecutor, allUsers: boolean, filter: JsonInput): Promise<JsonObject[]> {
  const pipeline: JsonInput[] = [{ $currentOp: { allUsers } }, { $match: filter }];
  return runAdminCommand(executor, { aggregate: 1, pipeline, cursor: {}, comment: OWN_REQUEST_COMMENT });
}

/** An `opid` is not reused until the server restarts, and after a restart the client's port differs. */
async function killOperation(executor: MongodbExecutor, allUsers: boolean, document: JsonObject): Promise<boolean> {
  const opid = document.get('opid') ?? null;
  const matches = await listCurrentOperations(executor, allUsers, { opid, client: document.get('client') ?? null });
  if (matches.length > 0) await runAdminCommand(executor, { killOp: 1, op: opid });
  return matches.length > 0;
}

function readCommandText(document: JsonObject): string | null {
  const command = document.get('command');
  if (!(command instanceof Map)) return null;
  const fields = Array.from(command).filter(([name]) => !SESSION_FIELD_NAMES.has(name));
  return truncateText(formatReadableJson(new Map(fields)), MAX_OPERATION_TEXT_LENGTH);
}

function findMilliseconds(document: JsonObject, ...microsecondsPath: string[]): number | null {
  const microseconds = findNumber(document, ...microsecondsPath);
  return microseconds === undefined ? null : microseconds / 1000;
}

function readOperation(document: JsonObject, allUsers: boolean): Operation {
  const operation = {
    text: readCommandText(document),
    transactionDurationMs: findMilliseconds(document, 'transaction', 'timeOpenMicros'),
    username: findString(document, 'effectiveUsers', 0, 'user'),
    database: findString(document, 'ns')?.split('.')[0],
    client: findString(document, 'client') ?? findString(document, 'client_s'),
    application: findString(document, 'appName'),
    serverState: findString(document, 'msg') ?? findString(document, 'planSummary'),
    blockerIds: [],
  };
  // Through a router the `opid` is a string. A transaction between two commands has none.
  const opid = findString(document, 'opid') ?? findNumber(document, 'opid');
  if (opid === undefined) {
    const id = `conn${findNumber(document, 'connectionId')}`;
    const durationMs = findMilliseconds(document, 'transaction', 'timeInactiveMicros');
    return { ...operation, id, state: 'idleInTransaction', durationMs, actions: {} };
  }
  return {
    ...operation,
    id: String(opid),
    state: document.get('waitingForLock') === true ? 'waiting' : 'running',
    durationMs: findMilliseconds(document, 'microsecs_running'),
    actions: { cancel: (executor) => killOperation(executor, allUsers, document) },
  };
}

async function loadActivity(executor: MongodbExecutor): Promise<Activity> {
  const [statusDocuments, allDocuments] = await Promise.all([
    runAdminCommand(executor, { serverStatus: 1, ...EXCLUDED_STATUS_SECTIONS }).catch(ignoreUnauthorized),
    listCurrentOperations(executor, true, CLIENT_OPERATION_FILTER).catch(ignoreUnauthorized),
  ]);
  const documents = allDocuments ?? (await listCurrentOperations(executor, false, CLIENT_OPERATION_FILTER));
  const status = statusDocuments?.[0];
  const connectionCount = findNumber(status, 'connections', 'current');
  const availableCount = findNumber(status, 'connections', 'available') ?? 0;
  const residentMebibytes = findNumber(status, 'mem', 'resident');
  const missingPrivileges: MissingPrivilege[] = [];
  if (!status) missingPrivileges.push({ part: 'statistics', privilege: 'serverStatus' });
  if (!allDocuments) missingPrivileges.push({ part: 'otherUsers', privilege: 'inprog' });
  return {
    uptimeMs: findNumber(status, 'uptimeMillis') ?? null,
    connections:
      connectionCount === undefined ? null : { used: connectionCount, limit: connectionCount + availableCount },
    memory: residentMebibytes ? { used: residentMebibytes * 2 ** 20, limit: null } : null,
    operations: documents.map((document) => readOperation(document, allDocuments !== null)),
    missingPrivileges,
  };
}

export const mongodbActivity: ActivitySource = { loadActivity };

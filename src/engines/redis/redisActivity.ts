import type { Activity, ActivitySource, MissingPrivilege, Operation, StopOperation, Usage } from '../activity/Activity';
import { hasDistinctStartTime, START_TIME_TOLERANCE_SECONDS } from '../activity/startTimes';
import type { RedisCommand, RedisExecutor } from './RedisExecutor';
import { formatArgument } from './redisStrings';
import { isErrorReply, readArray, readNumber, readString, readText, type Reply } from './replies';

const SLOW_LOG_ENTRY_COUNT = 25;

type Fields = Partial<Record<string, string>>;

function parseFields(text: string, pattern: RegExp): Fields {
  return Object.fromEntries(Array.from(text.matchAll(pattern), ([, name, value]) => [name, value]));
}

function parseClients(reply: Reply): Fields[] {
  return readText(reply)
    .split('\n')
    .map((line) => parseFields(line, /([\w-]+)=(\S*)/g));
}

/** An ACL answers NOPERM, and a hosted service that has removed the command answers ERR. */
function isDenied(reply: Reply): boolean {
  return isErrorReply(reply) && ['NOPERM', 'ERR'].includes(reply.error.engineCode ?? '');
}

/** `age - idle` is the second at which the client sent its last command. */
function isSameCommand(first: Fields, second: Fields): boolean {
  const getStartSecond = ({ age, idle }: Fields): number => Number(age) - Number(idle);
  return (
    ['id', 'addr', 'cmd', 'flags'].every((name) => first[name] === second[name]) &&
    Math.abs(getStartSecond(first) - getStartSecond(second)) <= START_TIME_TOLERANCE_SECONDS
  );
}

/**
 * `command` names the client's id, which the server never reuses, so it cannot reach another client. The check of the
 * client's command takes a round trip of its own: CLIENT has no such condition, and scripts may not call it.
 */
function createStop(client: Fields, command: RedisCommand): StopOperation {
  return async (executor) => {
    const [clientList] = await executor.runRedisCommands([['CLIENT', 'LIST', 'ID', client.id ?? '']]);
    if (!parseClients(clientList).some((current) => isSameCommand(client, current))) return false;
    const [stoppedCount] = await executor.runRedisCommands([command]);
    return readNumber(stoppedCount) > 0;
  };
}

/** Redis runs one command at a time, so only a blocked client (flag b) or one after MULTI (flag x) has work open. */
function readClientOperations(client: Fields): Operation[] {
  const { id = '', flags = '', cmd = '' } = client;
  const isBlocked = flags.includes('b');
  if (!isBlocked && !flags.includes('x')) return [];
  const durationMs = Number(client.idle) * 1000;
  const isTooRecent = !hasDistinctStartTime(durationMs);
  const cancel = createStop(client, ['CLIENT', 'UNBLOCK', id, 'ERROR']);
  const terminate = createStop(client, ['CLIENT', 'KILL', 'ID', id]);
  return [
    {
      id,
      state: isBlocked ? 'listening' : 'idleInTransaction',
      text: cmd.replace('|', ' ').toUpperCase(),
      durationMs,
      username: client.user,
      database: `db${client.db}`,
      client: client.addr,
      application: client.name,
      blockerIds: [],
      actions: isTooRecent ? {} : { terminate, ...(isBlocked && { cancel }) },
      isTooRecent,
    },
  ];
}

function readSlowLogEntry(entry: Reply): Operation {
  const [id, epochSeconds, microseconds, commandArguments, address = '', clientName = ''] = readArray(entry);
  return {
    id: readText(id),
    state: 'finished',
    text: readArray(commandArguments).map(readString).map(formatArgument).join(' '),
    durationMs: readNumber(microseconds) / 1000,
    finishedAt: readNumber(epochSeconds) * 1000,
    client: readText(address),
    application: readText(clientName),
    blockerIds: [],
    actions: {},
  };
}

/** A limit of 0 means none. */
function readUsage(used: string | undefined, limit: string | undefined): Usage | null {
  return used === undefined ? null : { used: Number(used), limit: Number(limit) || null };
}

async function loadActivity(executor: RedisExecutor): Promise<Activity> {
  const [infoReply, clientList, slowLog] = await executor.runRedisCommands([
    ['INFO'],
    ['CLIENT', 'LIST', 'TYPE', 'normal'],
    ['SLOWLOG', 'GET', String(SLOW_LOG_ENTRY_COUNT)],
  ]);
  const info = isDenied(infoReply) ? {} : parseFields(readText(infoReply), /^(\w+):(.*)$/gm);
  const missingPrivileges: MissingPrivilege[] = [];
  if (isDenied(infoReply)) missingPrivileges.push({ part: 'statistics', privilege: '+info' });
  if (isDenied(clientList)) missingPrivileges.push({ part: 'operations', privilege: '+client|list' });
  if (isDenied(slowLog)) missingPrivileges.push({ part: 'slowLog', privilege: '+slowlog|get' });
  return {
    uptimeMs: info.uptime_in_seconds === undefined ? null : Number(info.uptime_in_seconds) * 1000,
    connections: readUsage(info.connected_clients, info.maxclients),
    memory: readUsage(info.used_memory, info.maxmemory),
    operations: [
      ...(isDenied(clientList) ? [] : parseClients(clientList).flatMap(readClientOperations)),
      ...(isDenied(slowLog) ? [] : readArray(slowLog).map(readSlowLogEntry)),
    ],
    missingPrivileges,
  };
}

export const redisActivity: ActivitySource = { loadActivity };

import { AppError } from '../../../errors/AppError';
import type { RedisCommand } from '../RedisExecutor';
import { createCommandMatcher, getKeyword } from './commandNames';
import { splitCommandLines } from './splitCommandLines';

/** The commands that have the server's `readonly` flag. */
const isDataRead = createCommandMatcher(`
  DBSIZE DUMP EXISTS EXPIRETIME KEYS LOLWUT MEMORY|USAGE PEXPIRETIME PTTL RANDOMKEY SCAN SORT_RO TOUCH TTL TYPE
  OBJECT|ENCODING OBJECT|FREQ OBJECT|IDLETIME OBJECT|REFCOUNT
  BITCOUNT BITFIELD_RO BITPOS DIGEST GET GETBIT GETRANGE LCS MGET PFCOUNT STRLEN SUBSTR
  HEXISTS HEXPIRETIME HGET HGETALL HKEYS HLEN HMGET HPEXPIRETIME HPTTL HRANDFIELD HSCAN HSTRLEN HTTL HVALS
  LINDEX LLEN LPOS LRANGE
  SCARD SDIFF SINTER SINTERCARD SISMEMBER SMEMBERS SMISMEMBER SRANDMEMBER SSCAN SUNION
  ZCARD ZCOUNT ZDIFF ZINTER ZINTERCARD ZLEXCOUNT ZMSCORE ZRANDMEMBER ZRANGE ZRANGEBYLEX ZRANGEBYSCORE ZRANK
  ZREVRANGE ZREVRANGEBYLEX ZREVRANGEBYSCORE ZREVRANK ZSCAN ZSCORE ZUNION
  XINFO|CONSUMERS XINFO|GROUPS XINFO|STREAM XLEN XPENDING XRANGE XREAD XREVRANGE
  GEODIST GEOHASH GEOPOS GEORADIUSBYMEMBER_RO GEORADIUS_RO GEOSEARCH
  VCARD VDIM VEMB VGETATTR VINFO VISMEMBER VLINKS VRANDMEMBER VRANGE VSIM
  ARCOUNT ARGET ARGETRANGE ARGREP ARINFO ARLASTITEMS ARLEN ARMGET ARNEXT AROP ARSCAN
  EVALSHA_RO EVAL_RO FCALL_RO
  JSON.ARRINDEX JSON.ARRLEN JSON.GET JSON.MGET JSON.OBJKEYS JSON.OBJLEN JSON.STRLEN JSON.TYPE
  BF.EXISTS BF.INFO FT.INFO FT.SEARCH TS.GET TS.INFO TS.MGET TS.MRANGE TS.RANGE TS.REVRANGE
`);

const isServerRead = createCommandMatcher(`
  COMMAND ECHO INFO LASTSAVE PING ROLE TIME ACL|CAT ACL|WHOAMI CONFIG|GET FUNCTION|LIST MODULE|LIST SCRIPT|EXISTS
  CLIENT|GETNAME CLIENT|ID CLIENT|INFO CLIENT|LIST
  CLUSTER|INFO CLUSTER|KEYSLOT CLUSTER|MYID CLUSTER|NODES CLUSTER|SHARDS CLUSTER|SLOTS
  LATENCY|DOCTOR LATENCY|HISTOGRAM LATENCY|HISTORY LATENCY|LATEST MEMORY|DOCTOR MEMORY|STATS SLOWLOG|GET SLOWLOG|LEN
  PUBSUB|CHANNELS PUBSUB|NUMPAT PUBSUB|NUMSUB
`);

/** Each command of a transaction is checked when it is queued. */
const isTransactionControl = createCommandMatcher('MULTI EXEC DISCARD WATCH UNWATCH');

/** An allowlist, because EVAL, FCALL, PUBLISH and CONFIG SET change things without having the `write` flag. */
export function isReadOnlyCommand(command: RedisCommand): boolean {
  return isDataRead(command) || isServerRead(command) || isTransactionControl(command);
}

/** True when every line of `text` is a well-formed read. */
export function isReadOnlyCommandLine(text: string): boolean {
  return splitCommandLines(text).every(
    (line) => !line.some(({ isMalformed }) => isMalformed) && isReadOnlyCommand(line.map(({ value }) => value)),
  );
}

export function assertReadOnlyRedisCommand(command: RedisCommand): void {
  if (!isReadOnlyCommand(command)) {
    throw new AppError('readOnlyProfile', `the command ${getKeyword(command[0])} is not classified as a read`);
  }
}

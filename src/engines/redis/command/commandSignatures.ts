interface CommandSignature {
  name: string;
  /** Options are in uppercase, and placeholders in lowercase. */
  parameters: string;
}

/** Within a group, the more common command comes first, which is also the order of completions. */
const SIGNATURES = `
  GET key
  SET key value [NX|XX] [GET] [EX seconds|PX ms|KEEPTTL]
  HGETALL key
  SCAN cursor [MATCH pattern] [COUNT n] [TYPE type]
  TTL key
  TYPE key
  DEL key…
  INFO [SERVER|CLIENTS|MEMORY|STATS|REPLICATION|KEYSPACE|COMMANDSTATS]
  PING
  EXISTS key…
  EXPIRE key seconds [NX|XX|GT|LT]
  EXPIREAT key timestamp
  PERSIST key
  PEXPIRE key ms
  PTTL key
  RENAME key newkey
  RENAMENX key newkey
  COPY key destination [DB index] [REPLACE]
  UNLINK key…
  RANDOMKEY
  OBJECT ENCODING|FREQ|IDLETIME|REFCOUNT key

  INCR key
  INCRBY key increment
  INCRBYFLOAT key increment
  DECR key
  DECRBY key decrement
  APPEND key value
  GETDEL key
  GETRANGE key start end
  MGET key…
  MSET key value…
  SETEX key seconds value
  SETNX key value
  STRLEN key
  BITCOUNT key [start end]
  GETBIT key offset
  SETBIT key offset bit

  HGET key field
  HSET key field value…
  HDEL key field…
  HEXISTS key field
  HINCRBY key field increment
  HKEYS key
  HLEN key
  HMGET key field…
  HSCAN key cursor [MATCH pattern] [COUNT n]
  HSETNX key field value
  HVALS key

  LRANGE key start stop
  LLEN key
  LINDEX key index
  LPUSH key value…
  RPUSH key value…
  LPOP key [count]
  RPOP key [count]
  LINSERT key BEFORE|AFTER pivot value
  LMOVE key destination LEFT|RIGHT LEFT|RIGHT
  LPOS key value
  LREM key count value
  LSET key index value
  LTRIM key start stop

  SMEMBERS key
  SADD key member…
  SREM key member…
  SCARD key
  SISMEMBER key member
  SDIFF key…
  SINTER key…
  SUNION key…
  SPOP key [count]
  SRANDMEMBER key [count]
  SSCAN key cursor [MATCH pattern] [COUNT n]

  ZRANGE key start stop [BYSCORE|BYLEX] [REV] [LIMIT offset n] [WITHSCORES]
  ZADD key [NX|XX] [GT|LT] score member…
  ZSCORE key member
  ZCARD key
  ZCOUNT key min max
  ZINCRBY key increment member
  ZRANK key member
  ZREVRANK key member
  ZREM key member…
  ZREMRANGEBYSCORE key min max
  ZPOPMAX key [count]
  ZPOPMIN key [count]
  ZSCAN key cursor [MATCH pattern] [COUNT n]

  XRANGE key start end [COUNT n]
  XREVRANGE key end start [COUNT n]
  XADD key [MAXLEN n] id field value…
  XLEN key
  XINFO STREAM|GROUPS|CONSUMERS key
  XPENDING key group
  XACK key group id…
  XDEL key id…
  XGROUP CREATE|DESTROY|SETID key group [id]
  XREAD [COUNT n] STREAMS key… id…
  XTRIM key MAXLEN|MINID threshold

  GEOADD key longitude latitude member…
  GEODIST key member member
  GEOPOS key member…
  PFADD key element…
  PFCOUNT key…

  MULTI
  EXEC
  DISCARD
  WATCH key…
  UNWATCH
  EVAL script numkeys [key…] [argument…]
  FCALL function numkeys [key…] [argument…]
  PUBLISH channel message
  PUBSUB CHANNELS|NUMSUB|NUMPAT

  DBSIZE
  SELECT index
  ACL WHOAMI|LIST|GETUSER|SETUSER|DELUSER|LOG|CAT
  AUTH [username] password
  BGSAVE
  CLIENT LIST|INFO|ID|KILL
  CLUSTER INFO|NODES|SHARDS|KEYSLOT
  COMMAND DOCS|INFO|COUNT
  CONFIG GET|SET|RESETSTAT|REWRITE
  ECHO message
  FLUSHDB [ASYNC]
  FLUSHALL [ASYNC]
  LASTSAVE
  LATENCY LATEST|DOCTOR|HISTORY
  MEMORY USAGE|STATS|DOCTOR [key]
  ROLE
  SLOWLOG GET|LEN|RESET
  TIME
`;

export const COMMAND_SIGNATURES: CommandSignature[] = Array.from(
  SIGNATURES.matchAll(/(\S+) ?(.*)/g),
  ([, name = '', parameters = '']) => ({ name, parameters }),
);

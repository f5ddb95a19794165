import type { RedisAdmin } from '../../servers/admin/connectRedisAdmin';

/** Runs a command for each `n` from 1 to `count` inside the server. `luaArguments` are those of `redis.call`. */
export async function repeatCommand({ runCommand }: RedisAdmin, count: number, luaArguments: string): Promise<void> {
  await runCommand('EVAL', `for n = 1, ${count} do redis.call(${luaArguments}) end`, 0);
}
